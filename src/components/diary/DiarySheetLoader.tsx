import type {Card} from '@bambalina/core/catalogue/production';
import type {ReactNode} from 'react';
import {useDiaryQuery} from '../../hooks/useDiary';
import {useProduction} from '../../hooks/useProduction';
import {useUserId} from '../../hooks/useSession';
import {RetryNotice} from '../RetryNotice';
import {SheetFrame} from '../SheetFrame';
import {Skeleton} from '../Skeleton';

export interface DiarySheetProps {
  title: string;
  userId: string;
  production: Card;
  onClose: () => void;
}

interface DiarySheetLoaderProps {
  title: string;
  productionId: string;
  onClose: () => void;
  children: (props: DiarySheetProps) => ReactNode;
}

/**
 * Waits for the production and for the first attempt to load the diary, so that
 * a form opened just after sign-in starts from the stored values.
 */
export function DiarySheetLoader({
  title,
  productionId,
  onClose,
  children,
}: DiarySheetLoaderProps) {
  const userId = useUserId();
  const {data: production, error, refetch} = useProduction(productionId);
  const {isFetched} = useDiaryQuery();
  if (userId && production && isFetched) {
    return children({title, userId, production, onClose});
  }
  return (
    <SheetFrame title={title} onClose={onClose}>
      {error && !production ? (
        <RetryNotice error={error} onRetry={refetch} />
      ) : (
        <Skeleton shape="rows" />
      )}
    </SheetFrame>
  );
}
