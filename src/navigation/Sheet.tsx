import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/IconButton';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { goBack } from './goBack';

type SheetProps = { title: string; subtitle?: string; children: ReactNode };

/** The content of a route in src/app/(sheets). Android sheets have no native header, so it draws its own. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = (
    <Screen nestedScrollEnabled contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {subtitle && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        <IconButton icon={icons.close} label="Close" onPress={goBack} />
      </View>
      {children}
    </Screen>
  );
  // An iOS sheet sizes a scroll view that is its direct child, which then insets itself for the keyboard.
  if (Platform.OS !== 'android') return scrollView;
  // For the keyboard, Android moves the sheet up to the status bar but does not resize it.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.sheet}>
      {scrollView}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  content: { paddingTop: spacing.xl, gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
