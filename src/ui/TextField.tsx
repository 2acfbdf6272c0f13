import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './Text';
import { radius, spacing, useColors } from './theme';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  hint?: string;
  error?: string;
};

/** A labeled input, with its error or hint beneath it. */
export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.noFit;
  const borderColor = error ? colors.severe : validBorderColor;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.fit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor,
            outlineColor: borderColor,
            outlineWidth: isFocused ? 1 : 0,
          },
          style,
        ]}
        {...props}
      />
      {error && (
        <Text role="alert" color="severe">
          {error}
        </Text>
      )}
      {!error && hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    outlineStyle: 'solid',
    borderRadius: radius.inset,
    fontSize: 17,
  },
});
