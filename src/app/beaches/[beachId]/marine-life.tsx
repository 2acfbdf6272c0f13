import type { ReactNode } from 'react';

import { MarineLifeScreen } from '@/marine-life/components/MarineLifeScreen';
import { BeachRoute } from '@/navigation/BeachRoute';

export default function MarineLifeRoute(): ReactNode {
  return <BeachRoute screen={MarineLifeScreen} />;
}
