import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {StackHeader} from '../../components/StackHeader';
import type {PickedFile} from '../../device/Device';
import {useUserId} from '../../hooks/useSession';
import {FileImport} from './FileImport';
import {HistoryOverview} from './HistoryOverview';

export function ImportHistoryScreen() {
  const {t} = useTranslation();
  const userId = useUserId();
  return (
    <Screen header={<StackHeader title={t('historyImport.title')} />}>
      {userId ? (
        <OwnHistory />
      ) : (
        <SignInPrompt
          art="ticket"
          ghost={t('historyImport.ghost')}
          message={t('historyImport.guest')}
        />
      )}
    </Screen>
  );
}

function OwnHistory() {
  const [file, setFile] = useState<PickedFile | null>(null);
  return file ? (
    <FileImport file={file} onClose={() => setFile(null)} />
  ) : (
    <HistoryOverview onFilePicked={setFile} />
  );
}
