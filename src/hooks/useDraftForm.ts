import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {useState} from 'react';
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
  const key = {userId, productionId: production.id, visitId};
  const [restoredEdits, setRestoredEdits] = useState(
    () => findDraft(drafts, key)?.fields,
  );

  function storeEdits(fields: DraftFields): void {
    saveDraft(drafts, {...key, fields}).then(
      () => setHasDraftFailed(false),
      () => setHasDraftFailed(true),
    );
  }

  const form = useForm({
    schema,
    initialValues: restoredEdits ?? {},
    async onSubmit(edits) {
      await writeQueue.enqueue(production, ...buildChanges(edits));
      storeEdits({});
      onSaved();
    },
  });

  /** An undefined value discards the edit of that field. */
  function editFields(fields: DraftFields): void {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name, value);
    }
    storeEdits({...findDraft(drafts, key)?.fields, ...fields});
  }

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
