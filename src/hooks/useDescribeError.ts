import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OfflineError,
  RefusalError,
  UnreachableError,
} from '../services/apiErrors';

/** Returns a function that gives the sentence to show for a failure. */
export function useDescribeError(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      if (error instanceof RefusalError) {
        return error.message;
      }
      if (error instanceof OfflineError) {
        return t('common.youAreOffline');
      }
      return t(
        error instanceof UnreachableError
          ? 'common.unreachable'
          : 'common.unexpectedError',
      );
    },
    [t],
  );
}
