import type { ReactNode } from 'react';

import { BeachRoute } from '@/navigation/BeachRoute';
import { PlanScreen } from '@/planner/components/PlanScreen';

export default function PlanRoute(): ReactNode {
  return <BeachRoute screen={PlanScreen} />;
}
