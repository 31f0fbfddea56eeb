import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {QueryBoundary} from '../QueryBoundary';
import {Screen} from '../Screen';
import {StackHeader} from '../StackHeader';

interface RecordScreenProps<Item> {
  title: string;
  /** Null for a new record, which has nothing to load. */
  query: UseQueryResult<Item> | null;
  children: (record: Item | undefined) => ReactNode;
}

/** The screen of a form that creates a record, or loads and edits one. */
export function RecordScreen<Item>({
  title,
  query,
  children,
}: RecordScreenProps<Item>) {
  return (
    <Screen header={<StackHeader title={title} />}>
      {query ? (
        <QueryBoundary query={query}>{children}</QueryBoundary>
      ) : (
        children(undefined)
      )}
    </Screen>
  );
}
