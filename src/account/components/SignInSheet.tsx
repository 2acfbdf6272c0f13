import type { ReactNode } from 'react';

import { Dismissal } from './Dismissal';
import { SignInGate } from './SignInGate';

/** Signs in, then returns to the screen that opened it. */
export function SignInSheet(): ReactNode {
  return (
    <SignInGate reason="No password needed">
      <Dismissal />
    </SignInGate>
  );
}
