import { type ReactNode, type Ref, useState } from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useColors } from './theme';

/** The pull-to-refresh control of a scroll view. It spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
  appearance?: Pick<RefreshControlProps, 'tintColor' | 'progressViewOffset' | 'style'>,
): ScrollViewProps['refreshControl'] {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...appearance}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

type ScreenProps = ScrollViewProps & { onRefresh?: () => Promise<unknown>; ref?: Ref<ScrollView> };

/** A scrolling column of cards that stays clear of the home bar, the tab bar and, on iOS, the keyboard. */
export function Screen({ onRefresh, contentContainerStyle, ...props }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
