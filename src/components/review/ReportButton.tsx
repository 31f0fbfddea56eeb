import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRunSignedIn} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

export function ReportButton({reviewId}: {reviewId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const runSignedIn = useRunSignedIn();
  return (
    <Touchable
      aria-label={t('moderation.report.action')}
      onPress={() =>
        runSignedIn(() => navigation.navigate('ReportReview', {reviewId}))
      }
      style={[layout.row, styles.button]}>
      <Icon name="flag-outline" size={18} color="muted" />
      <AppText variant="caption" color="muted">
        {t('moderation.report.action')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: sizes.touchTarget, gap: spacing.xs},
});
