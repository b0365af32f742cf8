import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FAB_CLEARANCE, SCREEN_MARGIN, spacing } from '../../styles/metrics';

// FlashList's default keeps the first visible item in place, which hides items added above it.
const SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Identifies the search, filters and order. The list returns to its top when it changes. */
  filterKey?: string;
  /** For a list directly below the app bar. */
  hasTopMargin?: boolean;
}

/** A virtualized list with the screen's margins. Memoize what `renderItem` returns in a long list. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  filterKey,
  hasTopMargin = false,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={hasTopMargin ? styles.contentWithTopMargin : styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
  contentWithTopMargin: { paddingTop: spacing.sm, paddingBottom: FAB_CLEARANCE },
  header: { paddingHorizontal: SCREEN_MARGIN },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
