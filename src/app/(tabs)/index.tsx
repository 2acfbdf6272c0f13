import type { ReactNode } from 'react';

import { SavedScreen } from '@/saved-beaches/components/SavedScreen';

export default function SavedRoute(): ReactNode {
  return <SavedScreen />;
}
