import type {EntryFields, VisitFields} from '@bambalina/core/diary/fields';
import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

export interface DraftKey {
  userId: string;
  productionId: string;
  /** Set for the draft of a visit, and absent for that of the entry. */
  visitId?: string;
}

/** Unsent form values: half-written, or refused by the server. */
export interface Draft extends DraftKey {
  fields: EntryFields & Partial<VisitFields>;
}

export function loadDraftStore(storage: Storage) {
  return loadPersistedStore<{drafts: Draft[]}>(storage, {
    name: 'drafts',
    version: 1,
    initialState: {drafts: []},
  });
}

type DraftStore = Awaited<ReturnType<typeof loadDraftStore>>;

function hasKey(draft: Draft, key: DraftKey): boolean {
  return (
    draft.userId === key.userId &&
    draft.productionId === key.productionId &&
    draft.visitId === key.visitId
  );
}

export function findDraft(store: DraftStore, key: DraftKey): Draft | undefined {
  return store.getState().drafts.find(draft => hasKey(draft, key));
}

export async function saveDraft(
  store: DraftStore,
  draft: Draft,
): Promise<void> {
  await store.setState(({drafts}) => ({
    drafts: [...drafts.filter(other => !hasKey(other, draft)), draft],
  }));
}

export async function removeDraft(
  store: DraftStore,
  key: DraftKey,
): Promise<void> {
  await store.setState(({drafts}) => ({
    drafts: drafts.filter(draft => !hasKey(draft, key)),
  }));
}
