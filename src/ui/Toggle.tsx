import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from './theme';

type ToggleProps = { label: string; value: boolean; disabled?: boolean; onChange: (value: boolean) => void };

/** The system switch in the app's colors. `label` is its accessible name. */
export function Toggle({ label, value, disabled, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  // react-native-web colors the thumb of a switch that is on by a prop of its own.
  const thumbColors = { thumbColor: colors.onArtwork, activeThumbColor: colors.onArtwork };
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: colors.noFit, true: colors.fit }}
      {...thumbColors}
      ios_backgroundColor={colors.noFit}
    />
  );
}
