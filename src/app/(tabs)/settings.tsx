import type { ReactNode } from 'react';

import { TabPage } from '@/ui/TabPage';

export default function SettingsRoute(): ReactNode {
  return <TabPage title="Settings">{null}</TabPage>;
}
