import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {usePushPermission} from '../../hooks/usePushPermission';
import {useToast} from '../../hooks/useToast';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

/** Asks for push permission where its purpose is plain, instead of at launch. */
export function PushOffer() {
  const {t} = useTranslation();
  const {showError} = useToast();
  const {status, requestPermission} = usePushPermission();
  if (status === undefined || status === 'granted') {
    return null;
  }
  const isDenied = status === 'denied';
  return (
    <ListRow
      icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
      color={isDenied ? 'secondary' : 'link'}
      label={t(`notifications.permission.${status}.label`)}
      description={t(`notifications.permission.${status}.description`)}
      onPress={() => requestPermission().catch(showError)}
      style={[layout.card, styles.offer]}
    />
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    marginBottom: spacing.md,
  },
});
