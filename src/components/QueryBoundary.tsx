import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDescribeError} from '../hooks/useDescribeError';
import {OfflineError} from '../services/apiErrors';
import {layout} from '../styles/layout';
import {sizes, spacing} from '../styles/theme';
import {EmptyScreen} from './EmptyScreen';
import {RetryNotice} from './RetryNotice';
import {Skeleton, type SkeletonShape} from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch: () => unknown};
  skeleton?: SkeletonShape;
  /** For one section of a screen: no gutter, and a compact failure notice. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even stale, or else its loading, failed or offline state. */
export function QueryBoundary<Data>({
  query,
  skeleton = 'rows',
  isInline,
  children,
}: QueryBoundaryProps<Data>) {
  const {data, error, refetch} = query;
  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return (
      <View
        style={[
          !isInline && [layout.gutter, styles.placeholder],
          skeleton !== 'grid' && styles.column,
        ]}>
        <Skeleton shape={skeleton} />
      </View>
    );
  }
  return isInline ? (
    <RetryNotice error={error} onRetry={refetch} />
  ) : (
    <FailedState error={error} onRetry={refetch} />
  );
}

function FailedState({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  const describeError = useDescribeError();

  return (
    <EmptyScreen
      art="seat"
      ghost={t('common.failedGhost')}
      message={
        error instanceof OfflineError
          ? t('common.offlineEmpty')
          : describeError(error)
      }
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {flex: 1, paddingTop: spacing.sm, overflow: 'hidden'},
  column: {alignSelf: 'center', width: '100%', maxWidth: sizes.columnMaxWidth},
});
