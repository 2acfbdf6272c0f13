import { useQueryClient } from '@tanstack/react-query';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSkyGradient, getSkyPhase } from '@/beach/sky';
import type { Beach } from '@/catalog/beaches';
import { addRecentBeach } from '@/preferences/actions';
import { useNow } from '@/time/clock';
import { useRefreshControl } from '@/ui/Screen';
import { spacing, useColors, useIsDarkScheme } from '@/ui/theme';

import { BeachCards } from './BeachCards';
import { BeachNavigationBar } from './BeachNavigationBar';
import { PLANNING_BUTTONS_CLEARANCE, PlanningButtons } from './PlanningButtons';
import { SkyHeader } from './SkyHeader';

/** The scroll offset at which the beach's name passes under the navigation bar. */
const TITLE_SCROLL_OFFSET = 24;

export function BeachScreen({ beach }: { beach: Beach }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const queryClient = useQueryClient();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [skyColor] = getSkyGradient(getSkyPhase(useNow(), beach), useIsDarkScheme());
  const refreshControl = useRefreshControl(
    () =>
      queryClient.refetchQueries({
        type: 'active',
        predicate: ({ queryKey }) => queryKey.includes(beach.id),
      }),
    { tintColor: colors.onArtwork, progressViewOffset: headerHeight, style: styles.refreshControl },
  );

  useEffect(() => addRecentBeach(beach.id), [beach.id]);

  return (
    <View style={styles.screen}>
      {/* Continues the sky while the content is pulled down. */}
      <View style={[styles.overscroll, { backgroundColor: skyColor }]} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: insets.bottom + PLANNING_BUTTONS_CLEARANCE,
          backgroundColor: colors.background,
        }}
      >
        <SkyHeader beach={beach} topInset={headerHeight} />
        <View style={styles.cards}>
          <BeachCards beach={beach} />
        </View>
      </ScrollView>
      <BeachNavigationBar beach={beach} isOpaque={isTitleHidden} />
      <PlanningButtons beachId={beach.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscroll: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  // iOS draws the spinner behind the content, where the sky would cover it.
  refreshControl: { zIndex: 1 },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
