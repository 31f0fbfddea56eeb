import type {Visit} from '@bambalina/core/diary/entry';
import {createVisitId} from '@bambalina/core/diary/visits';
import {useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {listDraftVisitIds} from '../../store/draftStore';

/** Reuses the id of an unsaved visit, if there is one, so that its draft is restored. */
export function useNewVisitId(
  userId: string,
  productionId: string,
  storedVisits: Visit[],
): string {
  const {drafts} = useServices().stores;
  const [visitId] = useState(() => {
    const unsavedId = listDraftVisitIds(drafts, {userId, productionId}).find(
      id => storedVisits.every(visit => visit.id !== id),
    );
    return unsavedId ?? createVisitId();
  });
  return visitId;
}
