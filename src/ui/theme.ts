import { useColorScheme } from 'react-native';

/** Colors by role. Blue means "fits your limits"; amber and red mark notices, stale data and errors. */
const LIGHT_COLORS = {
  background: '#F1F5F7',
  card: '#FFFFFF',
  inset: '#E6EDF1',
  text: '#0B2230',
  textSecondary: '#4C6270',
  accent: '#076C8C',
  accentBackground: '#DCF0F6',
  onAccent: '#FFFFFF',
  fit: '#0C94B8',
  noFit: '#C5D1D8',
  notice: '#7A4A00',
  noticeBackground: '#FFF1D6',
  severe: '#A3281A',
  severeBackground: '#FDE5E1',
  sand: '#EFDDB4',
  sea: '#BFE3EF',
  night: 'rgba(11, 34, 48, 0.06)',
  /** Text and icons on a sky or sea illustration, which is dark in both schemes. */
  onArtwork: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#06141D',
  card: '#10242F',
  inset: '#1B3441',
  text: '#EEF6F9',
  textSecondary: '#9DB3BF',
  accent: '#5CCBEA',
  accentBackground: '#123A4A',
  onAccent: '#06141D',
  fit: '#41C1E5',
  noFit: '#35505E',
  notice: '#FFCE73',
  noticeBackground: '#3A2B0C',
  severe: '#FFA79B',
  severeBackground: '#41191A',
  sand: '#5A4F36',
  sea: '#0F3B50',
  night: 'rgba(0, 0, 0, 0.28)',
  onArtwork: '#FFFFFF',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 22, inset: 14, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const FLOATING_SHADOW = '0 2px 12px rgba(6, 20, 29, 0.14)';

export function useIsDarkScheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}
