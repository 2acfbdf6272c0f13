import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Text } from './Text';
import { TextButton } from './TextButton';
import { FLOATING_SHADOW, radius, spacing, useColors } from './theme';

type ToastAction = { label: string; onPress: () => void };

/** Clears the tab bar and the floating buttons. */
const BOTTOM_BAR_CLEARANCE = 92;

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime: action ? 6000 : 4000 });
}

function ToastMessage({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const colors = useColors();
  const { action } = props;
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text color="background" style={styles.message}>
        {text1}
      </Text>
      {action && isVisible && (
        <TextButton
          label={action.label}
          color="sea"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
      config={{ message: (params) => (params.text1 ? <ToastMessage {...params} /> : null) }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
});
