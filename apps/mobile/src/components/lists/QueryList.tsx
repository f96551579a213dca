import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnavailable, type ListQueryState } from '@/api/queryState';
import { spacing } from '@/design-system';

import { Text } from '../display/Text';
import { Column } from '../layout/Flex';
import { QueryPlaceholder } from '../states/QueryPlaceholder';
import { ListSkeleton } from '../states/Skeleton';
import { ScreenStaleDataBanner, useIsDataStale } from '../states/StaleDataBanner';
import { useRefreshControl } from '../states/useRefreshControl';
import { VirtualList, type ListRowsProps } from './VirtualList';

interface QueryListProps<TItem> extends ListRowsProps<TItem> {
  query: ListQueryState<unknown>;
  /** The rows to show: `query.data`, filtered or sorted as the screen needs. */
  items: TItem[] | undefined;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  emptyState: ReactElement;
  errorTitle: string;
  skeleton?: ReactElement;
}

/** A virtualized list with paging, pull to refresh, and its loading, failed and offline states. */
export function QueryList<TItem>(props: QueryListProps<TItem>) {
  const { query, getKey, renderItem, getSectionTitle, layout, header } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const isDataStale = useIsDataStale(query);
  const hasData = query.data !== undefined && !isUnavailable(query);
  const items = isUnavailable(query) ? [] : (props.items ?? []);
  const nextPagePlaceholder = isDataStale ? (
    <Text variant="small" color="secondaryText" align="center">
      {t('states.listIncomplete')}
    </Text>
  ) : (
    <ListSkeleton rowCount={1} testID="next-page" />
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <VirtualList
      items={items}
      getKey={getKey}
      renderItem={renderItem}
      getSectionTitle={getSectionTitle}
      layout={layout}
      ListHeaderComponent={
        <Column style={{ paddingBottom: header || isDataStale ? spacing.md : 0 }}>
          <ScreenStaleDataBanner query={query}>{header}</ScreenStaleDataBanner>
        </Column>
      }
      ListEmptyComponent={
        hasData ? (
          props.emptyState
        ) : (
          <QueryPlaceholder
            query={query}
            errorTitle={props.errorTitle}
            skeleton={props.skeleton}
            isCompact={Boolean(header)}
          />
        )
      }
      ListFooterComponent={query.hasNextPage ? nextPagePlaceholder : null}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
    />
  );
}
