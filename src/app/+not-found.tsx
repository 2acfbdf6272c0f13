import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/navigation/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen title="Page not found" />;
}
