import type { ReactNode } from 'react';

import { BeachRoute } from '@/navigation/BeachRoute';
import { ReportSheet } from '@/visibility/components/ReportSheet';

export default function ReportVisibilityRoute(): ReactNode {
  return <BeachRoute screen={ReportSheet} />;
}
