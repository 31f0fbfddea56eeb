import {
  EDITABLE_FIELDS,
  isSameValue,
  pickChangedFields,
} from '@bambalina/core/editor/changedFields';
import type {Removals} from '@bambalina/core/editor/queries';
import {useTranslation} from 'react-i18next';
import {RefusalError} from '../../services/apiErrors';
import {useConfirmation} from './useConfirmation';
import {useDescribeRemovals} from './useDescribeRemovals';

type StoredRecord = Record<string, unknown> & {revision: number};
type EditBody<Fields> = Partial<Fields> & {revision: number};

interface Edit<Fields> {
  /** The record as it was when the form opened. */
  original: StoredRecord;
  fields: Fields;
  fetchLatest: () => Promise<StoredRecord>;
  previewRemovals?: (body: EditBody<Fields>) => Promise<Removals>;
  sendEdit: (body: EditBody<Fields>) => Promise<unknown>;
}

/**
 * `saveEdit` sends the changed fields only. It asks before removing performances
 * or saving over a newer edit, and resolves to false when the editor declines.
 */
export function useSaveEdit() {
  const {t} = useTranslation();
  const describeRemovals = useDescribeRemovals();
  const {confirmation, requestConfirmation} = useConfirmation();

  function confirmRemovals(removals: Removals): Promise<boolean> {
    return requestConfirmation({
      title: t('editor.removals.title'),
      message: describeRemovals(removals),
      confirmLabel: t('editor.removals.confirm'),
    });
  }

  function confirmOverwrite<Fields extends object>(
    {original, fields}: Edit<Fields>,
    latest: StoredRecord,
  ): Promise<boolean> {
    const labels = EDITABLE_FIELDS.filter(
      field => field in fields && !isSameValue(original[field], latest[field]),
    ).map(field => t(`editor.fields.${field}`));
    const summary =
      labels.length > 0
        ? t('editor.conflict.changedFields', {fields: labels.join(', ')})
        : t('editor.conflict.saved');
    return requestConfirmation({
      title: t('editor.conflict.title'),
      message: `${summary} ${t('editor.conflict.message')}`,
      confirmLabel: t('editor.conflict.confirm'),
    });
  }

  async function saveEdit<Fields extends object>(
    edit: Edit<Fields>,
    revision = edit.original.revision,
  ): Promise<boolean> {
    const changes = pickChangedFields(edit.original, edit.fields);
    if (Object.keys(changes).length === 0) {
      return true;
    }
    try {
      const removals = await edit.previewRemovals?.({...changes, revision});
      if (
        removals?.removedStartTimes.length &&
        !(await confirmRemovals(removals))
      ) {
        return false;
      }
      await edit.sendEdit({...changes, revision});
      return true;
    } catch (error) {
      if (!(error instanceof RefusalError && error.code === 'edit_conflict')) {
        throw error;
      }
      const latest = await edit.fetchLatest();
      return (
        (await confirmOverwrite(edit, latest)) &&
        saveEdit(edit, latest.revision)
      );
    }
  }

  return {saveEdit, confirmation};
}
