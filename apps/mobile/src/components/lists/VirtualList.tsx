import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';

import { Section } from '../layout/Section';
import { GroupedCell } from './GroupedCell';

const FLOATING_BUTTON_CLEARANCE = 76;

export interface ListRowsProps<TItem> {
  getKey(item: TItem): string;
  /** Cells are recycled, so a row must not keep state about its item. */
  renderItem(item: TItem): ReactNode;
  /** Adjacent items with the same title form a section. */
  getSectionTitle?(item: TItem): string | undefined;
  /** `grouped` joins each section's rows in one card. With `cards`, each item draws its own. */
  layout?: 'grouped' | 'cards';
}

interface VirtualListProps<TItem>
  extends
    ListRowsProps<TItem>,
    Pick<
      FlashListProps<TItem>,
      | 'ListHeaderComponent'
      | 'ListEmptyComponent'
      | 'ListFooterComponent'
      | 'onEndReached'
      | 'refreshControl'
    > {
  items: TItem[];
}

/** A screen's scrolling list, which mounts only the rows near the viewport. */
export function VirtualList<TItem>(props: VirtualListProps<TItem>) {
  const { items, getKey, renderItem, getSectionTitle, layout = 'grouped', ...listProps } = props;
  const insets = useSafeAreaInsets();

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

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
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
