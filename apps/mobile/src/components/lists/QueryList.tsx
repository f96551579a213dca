import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isUnavailable, type ListQueryState } from '@/api/queryState';
import { spacing } from '@/design-system';

import { Column } from '../layout/Flex';
import { Section } from '../layout/Section';
import { ListSkeleton } from '../states/Skeleton';
import { QueryPlaceholder } from '../states/QueryPlaceholder';
import { StaleDataBanner, useIsDataStale } from '../states/StaleDataBanner';
import { useRefreshControl } from '../states/useRefreshControl';
import { GroupedCell } from './GroupedCell';

const FLOATING_BUTTON_CLEARANCE = 76;

interface QueryListProps<TItem> {
  query: ListQueryState<unknown>;
  /** The rows to show: `query.data`, filtered or sorted as the screen needs. */
  items: TItem[] | undefined;
  getKey(item: TItem): string;
  /** Cells are recycled, so a row must not keep state about its item. */
  renderItem(item: TItem): ReactNode;
  /** Adjacent items with the same title form a section. */
  getSectionTitle?(item: TItem): string;
  /** `grouped` joins each section's rows in one card. With `cards`, each item draws its own. */
  layout?: 'grouped' | 'cards';
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  emptyState: ReactElement;
  errorTitle: string;
  skeleton?: ReactElement;
}

/** A virtualized list with paging, pull to refresh, and its loading, failed and offline states. */
export function QueryList<TItem>(props: QueryListProps<TItem>) {
  const { query, getKey, renderItem, getSectionTitle, layout = 'grouped', header } = props;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const isDataStale = useIsDataStale(query);
  const hasData = query.data !== undefined && !isUnavailable(query);
  const items = isUnavailable(query) ? [] : (props.items ?? []);

  function renderCell({ item, index }: ListRenderItemInfo<TItem>) {
    const sectionTitle = getSectionTitle?.(item);
    const isOutsideSection = (other: TItem | undefined) =>
      other === undefined || getSectionTitle?.(other) !== sectionTitle;
    const isFirst = isOutsideSection(items[index - 1]);
    const isLast = isOutsideSection(items[index + 1]);

    return (
      <View style={{ paddingBottom: isLast || layout === 'cards' ? spacing.md : 0 }}>
        {isFirst && sectionTitle ? <Section title={sectionTitle} /> : null}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <GroupedCell isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </GroupedCell>
        )}
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={
        <Column style={{ paddingBottom: header || isDataStale ? spacing.md : 0 }}>
          <StaleDataBanner query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        hasData ? (
          props.emptyState
        ) : (
          <QueryPlaceholder query={query} errorTitle={props.errorTitle} skeleton={props.skeleton} />
        )
      }
      ListFooterComponent={
        query.hasNextPage && !isDataStale ? <ListSkeleton rowCount={1} testID="next-page" /> : null
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
