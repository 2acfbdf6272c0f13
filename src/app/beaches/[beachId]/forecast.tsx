import type { ReactNode } from 'react';

import { ForecastScreen } from '@/forecast/components/ForecastScreen';
import { BeachRoute } from '@/navigation/BeachRoute';

export default function ForecastRoute(): ReactNode {
  return <BeachRoute screen={ForecastScreen} />;
}
