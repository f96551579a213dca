import type { ReactNode } from 'react';

import { isUnavailable, type QueryState } from '@/api/queryState';

import { ScreenLayout } from '../layout/ScreenLayout';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryPlaceholder, type QueryPlaceholderProps } from './QueryPlaceholder';
import { DetailSkeleton } from './Skeleton';

interface QueryGateProps<TData> extends QueryPlaceholderProps {
  query: QueryState<TData>;
  title: string;
  /** Renders a whole screen, header included. */
  children(data: TData): ReactNode;
}

/** Shows a loading or failed screen until `query` has the data that a detail or form needs. */
export function QueryGate<TData>({ title, children, ...placeholderProps }: QueryGateProps<TData>) {
  const { query } = placeholderProps;

  if (query.data !== undefined && !isUnavailable(query)) {
    return children(query.data);
  }
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        <QueryPlaceholder skeleton={<DetailSkeleton />} {...placeholderProps} />
      </ScrollContent>
    </ScreenLayout>
  );
}
