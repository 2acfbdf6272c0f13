import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeTide } from '@/forecast/stretches';
import { WindowList } from '@/planner/components/WindowList';
import { explainNoWindow } from '@/planner/explanations';
import type { WindowContext } from '@/planner/hooks/useWindowContext';
import type { RatedHour } from '@/planner/timeline';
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
  hours: RatedHour[];
  stretches: FitWindow[];
  /** Null for a beach without tides, and until they load. */
  tideSegments: TideSegment[] | null;
  timeZone: string;
  context: WindowContext;
};

function explainNoDaylightStretch(hours: RatedHour[]): string {
  const daylightHours = hours.filter((hour) => hour.isDaylight);
  if (daylightHours.length < 2) return 'Too little daylight is left.';
  return explainNoWindow(daylightHours, 'daylight hours');
}

/** One day's daylight stretches, or why it has none. Those after dark are collapsed under one row. */
export function DayStretches({
  dayName,
  hours,
  stretches,
  tideSegments,
  timeZone,
  context,
}: DayStretchesProps): ReactNode {
  const [isNightExpanded, setIsNightExpanded] = useState(false);
  const daylightStretches = stretches.filter((stretch) => !isAfterDark(stretch));
  const nightStretches = stretches.filter(isAfterDark);

  function renderList(windows: FitWindow[]): ReactNode {
    return (
      <WindowList
        windows={windows}
        describeWindow={(stretch) => ({
          title: formatHourRange(stretch, timeZone, ''),
          note: tideSegments && describeTide(tideSegments, stretch),
        })}
        context={context}
      />
    );
  }

  return (
    <ListSection title={dayName}>
      {daylightStretches.length > 0 ? (
        renderList(daylightStretches)
      ) : (
        <Text color="textSecondary" style={styles.explanation}>
          {explainNoDaylightStretch(hours)}
        </Text>
      )}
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
      {isNightExpanded && nightStretches.length > 0 && renderList(nightStretches)}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.md },
  nightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  nightLabel: { flex: 1, paddingVertical: spacing.md },
});
