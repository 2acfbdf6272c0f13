import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeTide } from '@/forecast/stretches';
import { WindowRow } from '@/planner/components/WindowRow';
import type { WindowContext } from '@/planner/hooks/useWindowContext';
import { type FitWindow, isAfterDark } from '@/planner/windows';
import { formatHourRange } from '@/planner/windowText';
import type { TideSegment } from '@/tides/tideCurve';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { ListSection } from '@/ui/ListSection';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type DayStretchesProps = {
  dayName: string;
  stretches: FitWindow[];
  /** Null for a beach without tides, and until they load. */
  tideSegments: TideSegment[] | null;
  timeZone: string;
  context: WindowContext;
};

/** One day's stretches. Those after dark are collapsed under one row. */
export function DayStretches({
  dayName,
  stretches,
  tideSegments,
  timeZone,
  context,
}: DayStretchesProps): ReactNode {
  const [isNightExpanded, setIsNightExpanded] = useState(false);
  const daylightStretches = stretches.filter((stretch) => !isAfterDark(stretch));
  const nightStretches = stretches.filter(isAfterDark);

  function renderStretch(stretch: FitWindow): ReactNode {
    return (
      <WindowRow
        key={stretch.start}
        title={formatHourRange(stretch, timeZone, '')}
        window={stretch}
        note={tideSegments && describeTide(tideSegments, stretch)}
        context={context}
      />
    );
  }

  return (
    <ListSection title={dayName}>
      {daylightStretches.map(renderStretch)}
      {nightStretches.length > 0 && (
        <Touchable
          aria-expanded={isNightExpanded}
          style={styles.nightRow}
          onPress={() => setIsNightExpanded(!isNightExpanded)}
        >
          <Icon symbol={icons.moon} size={18} />
          <Text color="textSecondary" style={styles.nightLabel}>
            {`${nightStretches.length} ${daylightStretches.length > 0 ? 'more after dark' : 'after dark'}`}
          </Text>
          <Icon symbol={isNightExpanded ? icons.chevronUp : icons.chevronDown} />
        </Touchable>
      )}
      {isNightExpanded && nightStretches.map(renderStretch)}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  nightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  nightLabel: { flex: 1 },
});
