import type { ReactNode } from 'react';

import { useIsSessionLoaded, useMember } from '@/account/store';
import { goBack } from '@/navigation/goBack';

import { Dismissal } from './Dismissal';
import { FirstNameSheet } from './FirstNameSheet';

export function ChangeNameSheet(): ReactNode {
  const isSessionLoaded = useIsSessionLoaded();
  const member = useMember();
  if (!isSessionLoaded) return null;
  return member ? <FirstNameSheet onSaved={goBack} /> : <Dismissal />;
}
