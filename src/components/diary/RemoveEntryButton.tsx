import type {Card} from '@bambalina/core/catalogue/production';
import {useChangeDiary} from '../../hooks/useDiary';
import {useServices} from '../../hooks/useServices';
import {removeEntryDrafts} from '../../store/draftStore';
import {RemovalButton} from './RemovalButton';

interface RemoveEntryButtonProps {
  userId: string;
  production: Card;
  onRemoved: () => void;
}

export function RemoveEntryButton({
  userId,
  production,
  onRemoved,
}: RemoveEntryButtonProps) {
  const {drafts} = useServices().stores;
  const changeDiary = useChangeDiary();

  async function removeEntry() {
    if (await changeDiary(production, {kind: 'removeEntry'})) {
      await removeEntryDrafts(drafts, {userId, productionId: production.id});
      onRemoved();
    }
  }

  return <RemovalButton removal="removeEntry" onConfirm={removeEntry} />;
}
