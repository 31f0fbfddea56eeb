import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useOpenPage} from '../../hooks/useOpenPage';
import {SettingsGroup} from './SettingsGroup';

const PAGE_ROWS = [
  {page: 'privacy', icon: 'shield-lock-outline'},
  {page: 'communityRules', icon: 'account-group-outline'},
  {page: 'contact', icon: 'email-outline'},
] as const;

export function AboutGroup() {
  const {t} = useTranslation();
  const openPage = useOpenPage();
  return (
    <SettingsGroup title={t('settings.about')}>
      {PAGE_ROWS.map(({page, icon}) => (
        <ListRow
          key={page}
          role="link"
          icon={icon}
          label={t(`settings.pages.${page}`)}
          accessory={<Icon name="open-in-new" size={18} color="muted" />}
          onPress={() => openPage(page)}
        />
      ))}
    </SettingsGroup>
  );
}
