import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from './Icon';

/** Marks a change that is stored on the phone and not yet on the server. */
export function PendingMark() {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.pending')}>
      <Icon name="cloud-upload-outline" size={16} color="muted" />
    </View>
  );
}
