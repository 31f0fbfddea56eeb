import type {EntryFields, VisitFields} from '@bambalina/core/diary/fields';
import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

interface EntryKey {
  userId: string;
  productionId: string;
}

interface DraftKey extends EntryKey {
  /** Set for the draft of a visit, and absent for that of the entry. */
  visitId?: string;
}

export type DraftFields = EntryFields & Partial<VisitFields>;

/** The edited fields of a form: half-written, or refused by the server. */
interface Draft extends DraftKey {
  fields: DraftFields;
}

export function loadDraftStore(storage: Storage) {
  return loadPersistedStore<{drafts: Draft[]}>(storage, {
    name: 'drafts',
    version: 1,
    initialState: {drafts: []},
  });
}

type DraftStore = Awaited<ReturnType<typeof loadDraftStore>>;

function belongsToEntry(draft: Draft, key: EntryKey): boolean {
  return draft.userId === key.userId && draft.productionId === key.productionId;
}

function hasKey(draft: Draft, key: DraftKey): boolean {
  return belongsToEntry(draft, key) && draft.visitId === key.visitId;
}

export function findDraft(store: DraftStore, key: DraftKey): Draft | undefined {
  return store.getState().drafts.find(draft => hasKey(draft, key));
}

export function listDraftVisitIds(store: DraftStore, key: EntryKey): string[] {
  return store
    .getState()
    .drafts.filter(draft => belongsToEntry(draft, key))
    .flatMap(draft => draft.visitId ?? []);
}

/** A draft with no fields is removed. */
export async function saveDraft(
  store: DraftStore,
  draft: Draft,
): Promise<void> {
  const otherDrafts = store
    .getState()
    .drafts.filter(other => !hasKey(other, draft));
  const isEmpty = Object.values(draft.fields).every(
    value => value === undefined,
  );
  await store.setState({
    drafts: isEmpty ? otherDrafts : [...otherDrafts, draft],
  });
}

/** Removes the drafts of an entry and of all its visits. */
export async function removeEntryDrafts(
  store: DraftStore,
  key: EntryKey,
): Promise<void> {
  await store.setState(({drafts}) => ({
    drafts: drafts.filter(draft => !belongsToEntry(draft, key)),
  }));
}
