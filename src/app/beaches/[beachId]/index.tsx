import type { ReactNode } from 'react';

import { BeachScreen } from '@/beach/components/BeachScreen';
import { BeachRoute } from '@/navigation/BeachRoute';

export default function ConditionsRoute(): ReactNode {
  return <BeachRoute screen={BeachScreen} />;
}
