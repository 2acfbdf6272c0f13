import type { ReactNode } from 'react';

import { accountIcons } from '@/account/icons';
import { signOut } from '@/account/session';
import { type Confirmation, useServices } from '@/platform/services';
import { useUnsentChangeCount } from '@/preferences/store';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/toast';

const SYNCED_CONFIRMATION: Confirmation = {
  title: 'Sign out?',
  message: 'Your saved beaches, limits and alerts stay in your account and are removed from this phone.',
  confirmLabel: 'Sign out',
};

const UNSENT_CONFIRMATION: Confirmation = {
  title: 'Some changes haven’t synced',
  message:
    'If you sign out now, your latest changes on this phone are lost. To keep them, wait until they sync.',
  confirmLabel: 'Sign out anyway',
};

export function SignOutRow({ memberId }: { memberId: string }): ReactNode {
  const { dialogs } = useServices();
  const hasUnsentChanges = useUnsentChangeCount() > 0;

  async function confirmSignOut(): Promise<void> {
    if (!(await dialogs.confirm(hasUnsentChanges ? UNSENT_CONFIRMATION : SYNCED_CONFIRMATION))) return;
    signOut(memberId);
    showToast('Signed out.');
  }

  return <ListRow icon={accountIcons.signOut} title="Sign out" accessory={null} onPress={confirmSignOut} />;
}
