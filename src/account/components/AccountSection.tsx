import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSessionLoaded, useMember } from '@/account/store';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { ListSection } from '@/ui/ListSection';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { Avatar } from './Avatar';
import { VisitorCard } from './VisitorCard';

const MEMBER_SECTION_HEIGHT = 143;

/** The account's part of Settings. A member sees `syncStatusRow` beneath their name. */
export function AccountSection({ syncStatusRow }: { syncStatusRow: ReactNode }): ReactNode {
  const isSessionLoaded = useIsSessionLoaded();
  const member = useMember();
  if (!isSessionLoaded) return <Skeleton height={MEMBER_SECTION_HEIGHT} />;
  if (!member) return <VisitorCard />;

  return (
    <ListSection>
      <Touchable
        aria-label={`Manage account, ${member.email}`}
        style={styles.member}
        onPress={() => router.push('/account')}
      >
        <Avatar firstName={member.firstName} size={52} />
        <View style={styles.names}>
          <Text variant="heading">{member.firstName ?? 'Your account'}</Text>
          <Text color="textSecondary">{member.email}</Text>
        </View>
        <Icon symbol={icons.chevronRight} size={18} />
      </Touchable>
      {syncStatusRow}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  names: { flex: 1 },
});
