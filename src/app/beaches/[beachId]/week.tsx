import type { ReactNode } from 'react';

import { YourWeekScreen } from '@/forecast/components/ForecastScreen';
import { BeachRoute } from '@/navigation/BeachRoute';

export default function YourWeekRoute(): ReactNode {
  return <BeachRoute screen={YourWeekScreen} />;
}
