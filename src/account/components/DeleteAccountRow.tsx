import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeError } from '@/account/errorMessages';
import { accountIcons } from '@/account/icons';
import { deleteAccount } from '@/account/session';
import { type Confirmation, useServices } from '@/platform/services';
import { ListRow } from '@/ui/ListRow';
import { useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';

const CONFIRMATION: Confirmation = {
  title: 'Delete your account?',
  message: 'Your saved beaches, limits, alerts and visibility reports are deleted. This can’t be undone.',
  confirmLabel: 'Delete account',
};

export function DeleteAccountRow(): ReactNode {
  const colors = useColors();
  const { dialogs } = useServices();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Your account has been deleted.'),
    onError: (error) => showToast(`Couldn’t delete your account. ${describeError(error)}`),
  });

  async function confirmDeletion(): Promise<void> {
    if (await dialogs.confirm(CONFIRMATION)) deletion.mutate();
  }

  return (
    <ListRow
      icon={accountIcons.trash}
      title="Delete account"
      titleColor="severe"
      disabled={deletion.isPending}
      accessory={
        deletion.isPending ? <ActivityIndicator aria-label="Deleting" color={colors.severe} /> : null
      }
      onPress={confirmDeletion}
    />
  );
}
