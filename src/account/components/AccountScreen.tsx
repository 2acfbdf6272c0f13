import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { accountIcons } from '@/account/icons';
import { useIsSessionLoaded, useMember } from '@/account/store';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { Avatar } from './Avatar';
import { DeleteAccountRow } from './DeleteAccountRow';
import { Dismissal } from './Dismissal';
import { SignOutRow } from './SignOutRow';

/** Manages the member's account, and closes when the session ends. */
export function AccountScreen({ syncStatusRow }: { syncStatusRow: ReactNode }): ReactNode {
  const isSessionLoaded = useIsSessionLoaded();
  const member = useMember();
  if (!isSessionLoaded) return null;
  if (!member) return <Dismissal />;

  return (
    <Screen>
      <ScreenHeader title="Account" />
      <View style={styles.profile}>
        <Avatar firstName={member.firstName} size={84} />
        {member.firstName && (
          <Text variant="subtitle" style={[styles.centered, styles.name]}>
            {member.firstName}
          </Text>
        )}
        <Text color="textSecondary" style={styles.centered}>
          {member.email}
        </Text>
      </View>
      <ListSection>
        {syncStatusRow}
        <ListRow
          icon={accountIcons.person}
          title={member.firstName ? 'Change first name' : 'Add your first name'}
          onPress={() => router.push('/first-name')}
        />
        <SignOutRow memberId={member.id} />
      </ListSection>
      <ListSection footer="Deletes your email, name, saved beaches, limits, alerts and reports from Seaward.">
        <DeleteAccountRow />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  centered: { maxWidth: '100%', textAlign: 'center' },
  name: { marginTop: spacing.sm },
});
