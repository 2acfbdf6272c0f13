import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openWebPage } from '@/ui/openWebPage';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';

export const WAVE_LABEL = 'Offshore waves — not breaking surf';

export const NON_SAFETY_NOTICE =
  'Seaward describes conditions and is not a safety rating. Check lifeguards, flags and official notices.';

/** Open-Meteo's licence requires this link wherever its data shows. */
export function OpenMeteoCredit(): ReactNode {
  return (
    <TextButton
      role="link"
      label="Weather data by Open-Meteo.com"
      variant="captionStrong"
      style={styles.credit}
      onPress={() => openWebPage('https://open-meteo.com/')}
    />
  );
}

/** Ends every screen that shows readings. `children` are its source lines. */
export function ReadingsFooter({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.footer}>
      {children && <View>{children}</View>}
      <Text variant="caption" color="textSecondary">
        {NON_SAFETY_NOTICE}
      </Text>
      <OpenMeteoCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  credit: { alignSelf: 'flex-start' },
});
