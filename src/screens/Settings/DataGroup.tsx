import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useDownloadPersonalData} from '../../hooks/useAccount';
import {useToast} from '../../hooks/useToast';
import {useAppNavigation} from '../../navigation/routes';
import {ActionRow} from './ActionRow';
import {SettingsGroup} from './SettingsGroup';

export function DataGroup() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showError} = useToast();
  const download = useDownloadPersonalData();
  return (
    <SettingsGroup title={t('settings.data')}>
      <ListRow
        icon="swap-vertical"
        label={t('settings.history')}
        onPress={() => navigation.navigate('ImportHistory')}
      />
      <ActionRow
        icon="tray-arrow-down"
        label={t('settings.download')}
        isBusy={download.isPending}
        onPress={() => download.mutate(undefined, {onError: showError})}
      />
    </SettingsGroup>
  );
}
