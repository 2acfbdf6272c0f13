import type { ReactNode } from 'react';

import { EditSavedScreen } from '@/saved-beaches/components/EditSavedScreen';

export default function EditSavedRoute(): ReactNode {
  return <EditSavedScreen />;
}
