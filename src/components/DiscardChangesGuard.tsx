import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../navigation/routes';
import {ConfirmSheet} from './ConfirmSheet';

/** Asks before any way back, Android's button included, discards a form's edits. */
export function DiscardChangesGuard({
  form,
}: {
  form: {isDirty: boolean; isSubmitting: boolean};
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(form.isDirty && !form.isSubmitting, ({data}) =>
    setBlockedAction(data.action),
  );
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
