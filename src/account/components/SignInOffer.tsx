import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

type SignInOfferProps = { title: string; message: string; onSignIn: () => void; children?: ReactNode };

export function SignInOffer({ title, message, onSignIn, children }: SignInOfferProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      <Button label="Sign in" onPress={onSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, summary: { gap: spacing.xs } });
