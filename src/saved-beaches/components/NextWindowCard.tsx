import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { WarningBadges } from '@/planner/components/WarningBadges';
import { countKnownHours, createOutlook, type Outlook } from '@/planner/outlook';
import { findStaleTime, listPlanningSeries } from '@/planner/sources';
import { listWindowWarnings } from '@/planner/warnings';
import { formatNoWindow, formatWindow, formatWindowPeaks } from '@/planner/windowText';
import { replaceBreakingSpaces, replaceSpacesInTimes } from '@/planner/words';
import { useUserData } from '@/preferences/store';
import { type BeachWindow, findEarliestDaylightWindow } from '@/saved-beaches/earliestWindow';
import { type SummaryState, useIsCheckingNotices } from '@/summaries/hooks/useSummaries';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';
import { getHourStart } from '@/time/localTime';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { UNKNOWN_TEXT } from '@/units/measurements';

import { SeaBackdrop, SWELL_HEIGHT } from './SeaBackdrop';

type SeaCardProps = { headline: string; detail: string; href?: Href; children?: ReactNode };

function SeaCard({ headline, detail, href, children }: SeaCardProps): ReactNode {
  return (
    <Touchable testID="next-window" disabled={!href} onPress={() => href && router.push(href)}>
      <Card style={styles.card}>
        <SeaBackdrop />
        <View style={styles.titleLine}>
          <Text color="onArtwork" style={styles.title}>
            Next daylight window that fits
          </Text>
          {href && <Icon symbol={icons.chevronRight} size={18} color="onArtwork" />}
        </View>
        <Text variant="value" color="onArtwork">
          {headline}
        </Text>
        <Text color="onArtwork">{detail}</Text>
        <Row style={styles.badges}>{children}</Row>
      </Card>
    </Touchable>
  );
}

function WindowCard({
  beach,
  summary,
  window,
  isCheckingNotices,
}: BeachWindow & { isCheckingNotices: boolean }): ReactNode {
  const now = useNow();
  const { wave, wind } = formatWindowPeaks(window, useUserData());
  const peaks = [`waves ${wave}`, `wind ${wind}`].map(replaceBreakingSpaces).join(', ');
  const warnings = listWindowWarnings(window, summary.notices, now, isCheckingNotices);
  const staleTime = findStaleTime(listPlanningSeries(summary), now);
  return (
    <SeaCard
      headline={replaceSpacesInTimes(formatWindow(window, now, beach.timeZone))}
      detail={`${beach.name}\u00A0· ${peaks}`}
      href={`/beaches/${beach.id}/plan`}
    >
      <WarningBadges warnings={warnings} />
      {staleTime !== null && (
        <Badge icon={icons.clock} tone="notice" label={`Stale forecast, ${formatAge(staleTime, now)}`} />
      )}
    </SeaCard>
  );
}

function NoWindowCard({ outlooks, beachCount }: { outlooks: Outlook[]; beachCount: number }): ReactNode {
  const hourCounts = outlooks.map(({ hours }) => countKnownHours(hours)).filter((hourCount) => hourCount > 0);
  if (hourCounts.length === 0) {
    return <SeaCard headline={UNKNOWN_TEXT} detail="No current forecast for your beaches." />;
  }
  const unknownCount = beachCount - hourCounts.length;
  const caveat = unknownCount > 0 ? `No forecast for ${unknownCount} of ${beachCount} beaches. ` : '';
  return (
    <SeaCard
      headline={formatNoWindow(Math.min(...hourCounts))}
      detail={`${caveat}Review your wave and wind limits.`}
      href="/limits"
    />
  );
}

type NextWindowCardProps = { beaches: Beach[]; states: SummaryState[] };

/** The next daylight window across `beaches`. `states` holds their summaries in the same order. */
export function NextWindowCard({ beaches, states }: NextWindowCardProps): ReactNode {
  const { limits } = useUserData();
  const hourStart = getHourStart(useNow());
  const isCheckingNotices = useIsCheckingNotices(states);
  const outlooks = beaches.flatMap((beach, index) => {
    const summary = states[index]?.summary;
    return summary ? [createOutlook(beach, summary, limits, hourStart)] : [];
  });
  const earliestWindow = findEarliestDaylightWindow(outlooks);

  if (earliestWindow) {
    return <WindowCard {...earliestWindow} isCheckingNotices={isCheckingNotices} />;
  }
  if (states.some(({ summary, isLoading }) => isLoading && !summary)) {
    return <SeaCard headline="Checking…" detail="Comparing the forecast with your limits." />;
  }
  return <NoWindowCard outlooks={outlooks} beachCount={beaches.length} />;
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: SWELL_HEIGHT },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontWeight: '500' },
  badges: { marginTop: spacing.xs },
});
