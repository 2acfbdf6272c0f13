import type { ReactNode } from 'react';

import { SignInGate } from '@/account/components/SignInGate';
import type { Beach } from '@/catalog/beaches';

import { ReportForm } from './ReportForm';

export function ReportSheet({ beach }: { beach: Beach }): ReactNode {
  return (
    <SignInGate reason={`To report visibility at ${beach.name}`}>
      <ReportForm beach={beach} />
    </SignInGate>
  );
}
