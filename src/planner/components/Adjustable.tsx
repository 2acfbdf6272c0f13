import type { ReactNode } from 'react';
import { View } from 'react-native';

type AdjustableProps = {
  label: string;
  valueText: string;
  index: number;
  stepCount: number;
  onChange: (index: number) => void;
  children: ReactNode;
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents `children` to a screen reader as one control, whose `index` a swipe up or down steps. */
export function Adjustable({
  label,
  valueText,
  index,
  stepCount,
  onChange,
  children,
}: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount - 1}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
        if (nextIndex >= 0 && nextIndex < stepCount) onChange(nextIndex);
      }}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
