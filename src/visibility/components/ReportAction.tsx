import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { describeError } from '@/account/errorMessages';
import { accountIcons } from '@/account/icons';
import { useMember } from '@/account/store';
import { type Confirmation, useServices } from '@/platform/services';
import { Icon } from '@/ui/Icon';
import type { IconSymbol } from '@/ui/icons';
import { MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { Touchable } from '@/ui/Touchable';
import type { Report } from '@/visibility/reports';
import { dismissReport } from '@/visibility/requests';

type Action = { icon: IconSymbol; label: string; confirmation: Confirmation; successMessage: string };

const FLAG_ICON: IconSymbol = { ios: 'flag', android: 'flag' };

const DELETE_ACTION: Action = {
  icon: accountIcons.trash,
  label: 'Delete your report',
  confirmation: {
    title: 'Delete your report?',
    message: 'It disappears for everyone. You can report this beach again 30 minutes after you posted it.',
    confirmLabel: 'Delete',
  },
  successMessage: 'Report deleted.',
};

function createFlagAction(firstName: string): Action {
  return {
    icon: FLAG_ICON,
    label: `Flag ${firstName}’s report`,
    confirmation: {
      title: 'Flag this report?',
      message: `Flag it if it’s false, abusive or spam. You’ll no longer see reports from ${firstName}.`,
      confirmLabel: 'Flag and hide',
    },
    successMessage: `Flagged. Reports from ${firstName} are hidden for you.`,
  };
}

/** Deletes the member's own report, or flags another's. */
export function ReportAction({ report }: { report: Report }): ReactNode {
  const colors = useColors();
  const queryClient = useQueryClient();
  const member = useMember();
  const { dialogs } = useServices();
  const action = report.isOwn ? DELETE_ACTION : createFlagAction(report.firstName);
  const dismissal = useMutation({
    mutationFn: () => dismissReport(queryClient, report),
    onSuccess: () => showToast(action.successMessage),
    onError: (error) => showToast(describeError(error, { own_report: 'You can’t flag your own report.' })),
  });

  async function confirmAction(): Promise<void> {
    if (!member) {
      showToast('Sign in to flag a report.', { label: 'Sign in', onPress: () => router.push('/sign-in') });
    } else if (await dialogs.confirm(action.confirmation)) {
      dismissal.mutate();
    }
  }

  return (
    <Touchable
      aria-label={action.label}
      disabled={dismissal.isPending}
      style={styles.button}
      onPress={confirmAction}
    >
      {dismissal.isPending ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <Icon symbol={action.icon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -spacing.md,
    marginStart: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
