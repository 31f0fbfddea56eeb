import {useTranslation} from 'react-i18next';
import {RetryNotice} from '../RetryNotice';
import {RefusalError} from '../../services/apiErrors';
import {ImportStatus} from './ImportStatus';

/** The same file would be refused again, so these offer no retry. */
const FILE_REFUSAL_STATUSES = [400, 413];

export function PreviewFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}) {
  const {t} = useTranslation();
  if (
    error instanceof RefusalError &&
    FILE_REFUSAL_STATUSES.includes(error.status)
  ) {
    return (
      <ImportStatus
        color="danger"
        title={t('spreadsheet.unreadable')}
        message={error.message}
      />
    );
  }
  return <RetryNotice error={error} onRetry={onRetry} />;
}
