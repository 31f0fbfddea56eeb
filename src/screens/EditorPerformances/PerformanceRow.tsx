import type {PerformanceRecord} from '@bambalina/core/editor/records';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useToast} from '../../hooks/useToast';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';

export function PerformanceRow({
  performance,
}: {
  performance: PerformanceRecord;
}) {
  const {t} = useTranslation();
  const {formatStartTime} = useFormatter();
  const {showError} = useToast();
  const navigation = useAppNavigation();
  const writeCatalogue = useWriteCatalogue();
  const {id: performanceId, productionId, cancelled, repeating} = performance;
  const cancellation = useMutation({
    mutationFn: (id: string) =>
      writeCatalogue('updatePerformance', {
        params: {id},
        body: {cancelled: !cancelled},
      }),
    onError: showError,
  });
  const start = formatStartTime(performance.startsAt, 'weekdayDayMonth');
  const actionLabel = t(
    cancelled ? 'editor.performances.restore' : 'editor.performances.cancel',
  );

  return (
    <View style={[layout.card, layout.row, styles.row]}>
      <Touchable
        onPress={() =>
          navigation.push('EditorPerformance', {productionId, performanceId})
        }
        style={styles.details}>
        <AppText
          bold
          color={cancelled ? 'muted' : 'primary'}
          style={cancelled && styles.cancelled}>
          {start}
        </AppText>
        {(cancelled || !repeating) && (
          <AppText variant="caption" color={cancelled ? 'danger' : 'secondary'}>
            {t(
              cancelled
                ? 'editor.performances.cancelled'
                : 'editor.performances.single',
            )}
          </AppText>
        )}
      </Touchable>
      <Button
        variant="link"
        label={actionLabel}
        aria-label={`${actionLabel}: ${start}`}
        // A recycled row keeps the mutation of the performance that it showed before.
        isBusy={
          cancellation.isPending && cancellation.variables === performanceId
        }
        onPress={() => cancellation.mutate(performanceId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xs, paddingRight: spacing.xs},
  details: {flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget},
  cancelled: {textDecorationLine: 'line-through'},
});
