import type { ReactNode } from 'react';

import { TabPage } from '@/ui/TabPage';

export default function SavedRoute(): ReactNode {
  return <TabPage title="Saved">{null}</TabPage>;
}
