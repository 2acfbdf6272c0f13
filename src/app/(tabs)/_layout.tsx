import type { ReactNode } from 'react';

import { type Tab, useServices } from '@/platform/services';
import { icons } from '@/ui/icons';

const TABS: Tab[] = [
  { routeName: 'index', title: 'Saved', icon: icons.bookmark },
  { routeName: 'search', title: 'Search', icon: icons.search },
  { routeName: 'map', title: 'Map', icon: icons.map },
  { routeName: 'settings', title: 'Settings', icon: icons.settings },
];

export default function TabsLayout(): ReactNode {
  const { TabNavigator } = useServices();
  return <TabNavigator tabs={TABS} />;
}
