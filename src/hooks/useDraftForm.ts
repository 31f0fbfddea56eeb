import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {useCallback, useMemo, useState} from 'react';
import type {z} from 'zod';
import {findDraft, saveDraft, type DraftFields} from '../store/draftStore';
import {useForm} from './useForm';
import {useServices} from './useServices';

interface DraftFormOptions {
  userId: string;
  production: Card;
  visitId?: string;
  schema: z.ZodType<DraftFields, DraftFields>;
  buildChanges: (edits: DraftFields) => DiaryChange[];
  onSaved: () => void;
}

/**
 * A diary form that holds only the edited fields, so it cannot overwrite a
 * value that loads later. The edits are stored as a draft until they are queued.
 */
export function useDraftForm({
  userId,
  production,
  visitId,
  schema,
  buildChanges,
  onSaved,
}: DraftFormOptions) {
  const {stores, writeQueue} = useServices();
  const {drafts} = stores;
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const key = useMemo(
    () => ({userId, productionId: production.id, visitId}),
    [userId, production.id, visitId],
  );
  const [restoredEdits, setRestoredEdits] = useState(
    () => findDraft(drafts, key)?.fields,
  );

  const storeEdits = useCallback(
    (fields: DraftFields) => {
      saveDraft(drafts, {...key, fields}).then(
        () => setHasDraftFailed(false),
        () => setHasDraftFailed(true),
      );
    },
    [drafts, key],
  );

  const form = useForm({
    schema,
    initialValues: restoredEdits ?? {},
    async onSubmit(edits) {
      await writeQueue.enqueue(production, ...buildChanges(edits));
      storeEdits({});
      onSaved();
    },
  });
  const {setValue} = form;

  /** An undefined value discards the edit of that field. */
  const editFields = useCallback(
    (fields: DraftFields) => {
      for (const [name, value] of Object.entries(fields)) {
        setValue(name, value);
      }
      storeEdits({...findDraft(drafts, key)?.fields, ...fields});
    },
    [drafts, key, setValue, storeEdits],
  );

  function discardDraft(): void {
    const names = Object.keys(form.values);
    editFields(Object.fromEntries(names.map(name => [name, undefined])));
    setRestoredEdits(undefined);
  }

  return {
    edits: form.values,
    isRestored: restoredEdits !== undefined,
    hasStorageFailed: hasDraftFailed || form.submitError !== undefined,
    getError: form.getError,
    submit: form.submit,
    editFields,
    discardDraft,
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
