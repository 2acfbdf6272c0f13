import { type ReactNode, useState } from 'react';

import { describeHour, formatSpokenHour } from '@/planner/hourDescription';
import type { RatedHour } from '@/planner/timeline';
import { useUserData } from '@/preferences/store';
import { useNow } from '@/time/clock';
import { playSelectionHaptic } from '@/ui/haptics';

import { Adjustable } from './Adjustable';
import { DimmedWhileDragging } from './DimmedWhileDragging';
import { HourChart } from './HourChart';
import { HourDetail } from './HourDetail';

/** The chart and the detail of its selected hour. */
export function HourExplorer({ hours, timeZone }: { hours: RatedHour[]; timeZone: string }): ReactNode {
  const now = useNow();
  const { limits, units } = useUserData();
  const [selectedStart, setSelectedStart] = useState<number>();
  // Until an hour is selected, and once it has passed, the current hour is.
  const selectedIndex = Math.max(
    0,
    hours.findIndex(({ start }) => start === selectedStart),
  );
  const selectedHour = hours[selectedIndex];
  if (!selectedHour) return null;
  const description = describeHour(selectedHour, { now, timeZone, maxWaveFt: limits.maxWaveFt, units });

  function selectHour(index: number): void {
    if (index === selectedIndex) return;
    playSelectionHaptic();
    setSelectedStart(hours[index]?.start);
  }

  return (
    <>
      <Adjustable
        label={`Next ${hours.length} hours`}
        valueText={formatSpokenHour(description)}
        index={selectedIndex}
        stepCount={hours.length}
        onChange={selectHour}
      >
        <HourChart timeline={hours} timeZone={timeZone} selectedIndex={selectedIndex} onSelect={selectHour} />
      </Adjustable>
      <DimmedWhileDragging>
        <HourDetail
          description={description}
          onPrevious={selectedIndex > 0 ? () => selectHour(selectedIndex - 1) : undefined}
          onNext={selectedIndex < hours.length - 1 ? () => selectHour(selectedIndex + 1) : undefined}
        />
      </DimmedWhileDragging>
    </>
  );
}
