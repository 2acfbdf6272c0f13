import type { ReactNode } from 'react';

import { TabPage } from '@/ui/TabPage';

export default function MapRoute(): ReactNode {
  return <TabPage title="Map">{null}</TabPage>;
}
