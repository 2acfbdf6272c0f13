import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** One icon as an SF Symbol and a Material Symbol. An icon that one feature uses is declared there. */
export type IconSymbol = { ios: SFSymbol; android: AndroidSymbol };

export const icons = {
  back: { ios: 'chevron.left', android: 'arrow_back' },
  bell: { ios: 'bell', android: 'notifications' },
  bookmark: { ios: 'bookmark', android: 'bookmark' },
  calendar: { ios: 'calendar', android: 'calendar_month' },
  check: { ios: 'checkmark', android: 'check' },
  chevronDown: { ios: 'chevron.down', android: 'keyboard_arrow_down' },
  chevronRight: { ios: 'chevron.right', android: 'chevron_right' },
  chevronUp: { ios: 'chevron.up', android: 'keyboard_arrow_up' },
  clock: { ios: 'clock', android: 'schedule' },
  close: { ios: 'xmark', android: 'close' },
  externalLink: { ios: 'arrow.up.right', android: 'north_east' },
  info: { ios: 'info.circle', android: 'info' },
  map: { ios: 'map', android: 'map' },
  moon: { ios: 'moon', android: 'bedtime' },
  nearMe: { ios: 'location', android: 'near_me' },
  offline: { ios: 'wifi.slash', android: 'wifi_off' },
  search: { ios: 'magnifyingglass', android: 'search' },
  settings: { ios: 'gearshape', android: 'settings' },
  share: { ios: 'square.and.arrow.up', android: 'share' },
  sun: { ios: 'sun.max', android: 'sunny' },
  thermometer: { ios: 'thermometer.medium', android: 'device_thermostat' },
  tide: { ios: 'water.waves.and.arrow.up', android: 'swap_vert' },
  warning: { ios: 'exclamationmark.triangle', android: 'warning' },
  waves: { ios: 'water.waves', android: 'water' },
  wind: { ios: 'wind', android: 'air' },
} satisfies Record<string, IconSymbol>;
