import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../hooks/useToast';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';

export interface Deletion {
  label: string;
  /** Returns the sentence that says what will be removed. */
  describeEffect: () => string | Promise<string>;
  deleteRecord: () => Promise<unknown>;
}

export function DeleteButton({
  label,
  describeEffect,
  deleteRecord,
  onDeleted,
}: Deletion & {onDeleted: () => void}) {
  const {t} = useTranslation();
  const {showToast, showError} = useToast();
  const effect = useMutation({
    mutationFn: async () => describeEffect(),
    onError: showError,
  });

  async function confirmDeletion() {
    await deleteRecord();
    showToast({message: t('editor.deleted')});
    onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={label}
        isBusy={effect.isPending}
        onPress={() => effect.mutate()}
      />
      {effect.isSuccess && (
        <ConfirmSheet
          title={label}
          message={effect.data}
          confirmLabel={t('editor.delete')}
          onConfirm={confirmDeletion}
          onClose={effect.reset}
        />
      )}
    </>
  );
}
