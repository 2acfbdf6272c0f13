import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useRatedHours } from '@/planner/hooks/useRatedHours';
import { useWindowContext } from '@/planner/hooks/useWindowContext';
import type { PlanningForecast } from '@/planner/latestData';
import { findWindows, isAfterDark } from '@/planner/windows';
import { formatWindow } from '@/planner/windowText';
import { useNow } from '@/time/clock';
import { Card } from '@/ui/Card';
import { ListSection } from '@/ui/ListSection';

import { DimmedWhileDragging } from './DimmedWhileDragging';
import { HourExplorer } from './HourExplorer';
import { LimitsEditor } from './LimitsEditor';
import { NextWindow } from './NextWindow';
import { WindowList } from './WindowList';

export function PlanContent({ beach, forecast }: { beach: Beach; forecast: PlanningForecast }): ReactNode {
  const now = useNow();
  const hours = useRatedHours(forecast.hours, beach);
  const context = useWindowContext(beach, forecast, 'plan');
  const windows = findWindows(hours);
  return (
    <>
      <Card>
        <DimmedWhileDragging>
          <NextWindow hours={hours} timeZone={beach.timeZone} context={context} />
        </DimmedWhileDragging>
        <HourExplorer hours={hours} timeZone={beach.timeZone} />
      </Card>
      <LimitsEditor />
      {windows.length > 0 && (
        <DimmedWhileDragging>
          <ListSection
            title="All windows, day and night"
            footer="Waves and wind are the highest in each window. Tap a window to share it."
          >
            <WindowList
              windows={windows}
              describeWindow={(window) => ({
                title: formatWindow(window, now, beach.timeZone),
                note: isAfterDark(window) ? 'after dark' : null,
              })}
              context={context}
            />
          </ListSection>
        </DimmedWhileDragging>
      )}
    </>
  );
}
