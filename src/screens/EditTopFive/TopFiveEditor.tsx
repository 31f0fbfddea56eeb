import type {Card} from '@bambalina/core/catalogue/production';
import {TOP_FIVE_SIZE} from '@bambalina/core/diary/topFive';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DiscardChangesGuard} from '../../components/DiscardChangesGuard';
import {ErrorText} from '../../components/ErrorText';
import {ScrollContent} from '../../components/ScrollContent';
import {useDescribeError} from '../../hooks/useDescribeError';
import {useSaveTopFive} from '../../hooks/useSaveTopFive';
import {SeenPicker} from './SeenPicker';
import {TopFiveSlots} from './TopFiveSlots';

interface TopFiveEditorProps {
  storedProductions: Card[];
  onSaved: () => void;
}

function joinIds(productions: Card[]): string {
  return productions.map(({id}) => id).join();
}

export function TopFiveEditor({
  storedProductions,
  onSaved,
}: TopFiveEditorProps) {
  const {t} = useTranslation();
  const describeError = useDescribeError();
  const saveMutation = useSaveTopFive(onSaved);
  const [editedProductions, setEditedProductions] = useState<Card[]>();
  const [isPicking, setIsPicking] = useState(false);
  const productions = editedProductions ?? storedProductions;
  const isDirty = joinIds(productions) !== joinIds(storedProductions);
  return (
    <ScrollContent>
      <AppText color="secondary">
        {t(
          productions.length < TOP_FIVE_SIZE ? 'topFive.hint' : 'topFive.full',
        )}
      </AppText>
      <TopFiveSlots
        productions={productions}
        onChange={setEditedProductions}
        onAdd={() => setIsPicking(true)}
      />
      {saveMutation.error && (
        <ErrorText message={describeError(saveMutation.error)} />
      )}
      <Button
        variant="primary"
        label={t('common.save')}
        isBusy={saveMutation.isPending}
        onPress={() => saveMutation.mutate(productions.map(({id}) => id))}
      />
      {isPicking && (
        <SeenPicker
          excludedProductions={productions}
          onPick={production =>
            setEditedProductions([...productions, production])
          }
          onClose={() => setIsPicking(false)}
        />
      )}
      <DiscardChangesGuard
        form={{isDirty, isSubmitting: saveMutation.isPending}}
      />
    </ScrollContent>
  );
}
