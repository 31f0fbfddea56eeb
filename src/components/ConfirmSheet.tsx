import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDescribeError} from '../hooks/useDescribeError';
import {AppText} from './AppText';
import {Button} from './Button';
import {ErrorText} from './ErrorText';
import {Sheet} from './Sheet';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  const describeError = useDescribeError();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: onClose,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      {confirmation.error && (
        <ErrorText message={describeError(confirmation.error)} />
      )}
      <Button
        variant="primary"
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate()}
      />
      <Button label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
