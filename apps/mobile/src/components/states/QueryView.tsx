import type { PropsWithChildren, ReactNode } from 'react';

import { isUnavailable, type QueryState } from '@/api/queryState';

import { ScrollContent } from '../layout/ScrollContent';
import { QueryPlaceholder, type QueryPlaceholderProps } from './QueryPlaceholder';
import { ScreenStaleDataBanner, SectionStaleDataBanner } from './StaleDataBanner';
import { useRefreshControl } from './useRefreshControl';

interface QueryViewProps<TData> extends QueryPlaceholderProps {
  query: QueryState<TData>;
  children(data: TData): ReactNode;
}

/** Renders `children` once `query` has data, and its loading or failed state until then. */
export function QueryContent<TData>({ children, ...props }: QueryViewProps<TData>) {
  const { data } = props.query;
  return data === undefined || isUnavailable(props.query) ? (
    <QueryPlaceholder {...props} />
  ) : (
    <>
      <SectionStaleDataBanner query={props.query} />
      {children(data)}
    </>
  );
}

/** A screen's scrolling body, with pull to refresh and the offline banner for `query`. */
export function RefreshableContent({
  query,
  children,
}: PropsWithChildren<{ query: QueryState<unknown> }>) {
  return (
    <ScrollContent refreshControl={useRefreshControl()}>
      <ScreenStaleDataBanner query={query}>{children}</ScreenStaleDataBanner>
    </ScrollContent>
  );
}

/** `QueryContent` as a screen's scrolling body. */
export function QueryView<TData>(props: QueryViewProps<TData>) {
  return (
    <RefreshableContent query={props.query}>
      <QueryContent {...props} />
    </RefreshableContent>
  );
}
