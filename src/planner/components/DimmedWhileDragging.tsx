import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsDraggingLimit } from '@/planner/limitDraft';

const DIMMED_OPACITY = 0.35;

/** Wraps text that follows the stored limits. Updating it during a drag would move the slider under the finger. */
export function DimmedWhileDragging({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ opacity: useIsDraggingLimit() ? DIMMED_OPACITY : 1 }}>{children}</View>;
}
