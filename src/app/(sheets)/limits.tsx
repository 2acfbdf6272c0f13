import type { ReactNode } from 'react';

import { Sheet } from '@/navigation/Sheet';
import { LimitsEditor } from '@/planner/components/LimitsEditor';

export default function LimitsRoute(): ReactNode {
  return (
    <Sheet title="Your limits" subtitle="An hour fits when it’s within all of them.">
      <LimitsEditor />
    </Sheet>
  );
}
