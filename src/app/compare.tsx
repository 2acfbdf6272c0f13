import type { ReactNode } from 'react';

import { CompareScreen } from '@/compare/components/CompareScreen';

export default function CompareRoute(): ReactNode {
  return <CompareScreen />;
}
