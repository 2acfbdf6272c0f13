import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserData } from '@/preferences/store';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { MemberBenefits } from './MemberBenefits';

/** Invites a visitor to sign in. Data that still has an owner means that a session has expired. */
export function VisitorCard(): ReactNode {
  const hasSessionExpired = useUserData().ownerId !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          {hasSessionExpired ? 'You’ve been signed out' : 'Take your beaches with you'}
        </Text>
        <Text color="textSecondary">
          {hasSessionExpired
            ? 'Your beaches and changes are still on this phone. Sign in with the same email to sync them and get alerts again.'
            : 'Checking conditions never needs an account. Signing in adds:'}
        </Text>
      </View>
      {!hasSessionExpired && <MemberBenefits />}
      <Button label="Sign in" onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, summary: { gap: spacing.xs } });
