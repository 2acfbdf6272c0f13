import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/Text';

/** The native header has a fixed height, so its text grows only a little. */
const MAX_HEADER_TEXT_SCALE = 1.15;
/** The width of one header button with its margins. */
const BUTTON_SLOT_WIDTH = 68;

type HeaderTitleProps = { title: string; subtitle?: string };

/** A centered two-line title that stays clear of a button on either side. */
export function HeaderTitle({ title, subtitle }: HeaderTitleProps): ReactNode {
  const { width } = useWindowDimensions();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_TEXT_SCALE, style: styles.text };
  return (
    <View testID="header-title" style={{ maxWidth: width - 2 * BUTTON_SLOT_WIDTH }}>
      <Text role="heading" variant="heading" {...textProps}>
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary" {...textProps}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

type ScreenHeaderProps = { title: string; subtitle?: string; action?: ReactNode };

/** Sets the native header of the screen that renders it. */
export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactNode {
  return (
    <Stack.Screen
      options={{
        title,
        headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
        headerRight: action ? () => action : undefined,
      }}
    />
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
