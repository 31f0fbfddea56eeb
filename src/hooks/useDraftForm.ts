import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {useCallback, useMemo, useState} from 'react';
import type {z} from 'zod';
import {findDraft, saveDraft, type DraftFields} from '../store/draftStore';
import {useChangeDiary} from './useDiary';
import {useForm} from './useForm';
import {useServices} from './useServices';

interface DraftFormOptions {
  userId: string;
  production: Card;
  visitId?: string;
  schema: z.ZodType<DraftFields, DraftFields>;
  buildChanges: (edits: DraftFields) => DiaryChange[];
  onSubmitted: () => void;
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
  onSubmitted,
}: DraftFormOptions) {
  const {drafts} = useServices().stores;
  const changeDiary = useChangeDiary();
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

  /** The form closes without waiting for storage. If that fails, its draft remains. */
  async function saveEdits(edits: DraftFields): Promise<void> {
    onSubmitted();
    if (await changeDiary(production, ...buildChanges(edits))) {
      storeEdits({});
    }
  }

  const form = useForm({
    schema,
    initialValues: restoredEdits ?? {},
    onSubmit: saveEdits,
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

  /** Formik would render a valid form twice more on its way out. */
  function submitEdits(): void {
    const {data: edits} = schema.safeParse(form.values);
    if (edits) {
      void saveEdits(edits);
    } else {
      form.submit();
    }
  }

  return {
    edits: form.values,
    isRestored: restoredEdits !== undefined,
    hasStorageFailed: hasDraftFailed,
    getError: form.getError,
    submit: submitEdits,
    editFields,
    discardDraft,
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
