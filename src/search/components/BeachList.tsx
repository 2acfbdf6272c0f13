import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/ui/Divider';
import { radius, spacing, useColors } from '@/ui/theme';

type BeachListProps<Item> = {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  header: ReactElement;
  footer?: ReactElement;
};

/** A recycling list whose rows form one card. It returns to the top when the items change. */
export function BeachList<Item>({ items, renderRow, header, footer }: BeachListProps<Item>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [firstItem] = items;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstItem, items.length]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: insets.bottom + spacing.xl,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.card },
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg, borderCurve: 'continuous' },
  firstCell: { paddingTop: spacing.xs, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
