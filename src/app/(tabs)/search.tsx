import type { ReactNode } from 'react';

import { TabPage } from '@/ui/TabPage';

export default function SearchRoute(): ReactNode {
  return <TabPage title="Search">{null}</TabPage>;
}
