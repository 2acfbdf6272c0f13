import type { ReactNode } from 'react';

import { AccountScreen } from '@/account/components/AccountScreen';
import { SyncStatusRow } from '@/sync/components/SyncStatusRow';

export default function AccountRoute(): ReactNode {
  return <AccountScreen syncStatusRow={<SyncStatusRow />} />;
}
