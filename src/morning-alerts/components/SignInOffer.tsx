import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberBenefits } from '@/account/components/MemberBenefits';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

/** Takes the place of the alert's controls for a visitor. */
export function SignInOffer({ onSignIn }: { onSignIn: () => void }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          Wake up to your window
        </Text>
        <Text color="textSecondary">Alerts need an account. Signing in adds:</Text>
      </View>
      <MemberBenefits />
      <Button label="Sign in" onPress={onSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, summary: { gap: spacing.xs } });
