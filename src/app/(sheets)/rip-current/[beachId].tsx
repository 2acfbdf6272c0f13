import type { ReactNode } from 'react';

import { BeachRoute } from '@/navigation/BeachRoute';
import { RiskSheet } from '@/notices/components/RiskSheet';

export default function RipCurrentRoute(): ReactNode {
  return <BeachRoute screen={RiskSheet} />;
}
