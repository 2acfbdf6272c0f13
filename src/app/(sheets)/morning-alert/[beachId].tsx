import type { ReactNode } from 'react';

import { AlertSheet } from '@/morning-alerts/components/AlertSheet';
import { BeachRoute } from '@/navigation/BeachRoute';

export default function MorningAlertRoute(): ReactNode {
  return <BeachRoute screen={AlertSheet} />;
}
