import { millisecondsInHour } from 'date-fns/constants';

import { getSunAltitudeDeg } from '@/time/sun';

export type SkyPhase = 'day' | 'dawn' | 'dusk' | 'night';

/** Between these altitudes the sun is low enough to color the sky. */
const TWILIGHT_MIN_ALTITUDE_DEG = -8;
const TWILIGHT_MAX_ALTITUDE_DEG = 6;

/** Top and horizon colors. Each keeps a contrast of 4.5 with white text. */
const SKY_GRADIENTS: Record<SkyPhase, { light: [string, string]; dark: [string, string] }> = {
  day: { light: ['#0D5A9B', '#1F7AB3'], dark: ['#0A2A4E', '#17567F'] },
  dawn: { light: ['#2F4A8C', '#A8566B'], dark: ['#182548', '#6E3A4C'] },
  dusk: { light: ['#3A3478', '#B0532F'], dark: ['#1E1B45', '#75391F'] },
  night: { light: ['#0A1834', '#1B3D63'], dark: ['#040C1C', '#102B47'] },
};

export function getSkyPhase(time: number, coordinates: { lat: number; lon: number }): SkyPhase {
  const altitudeDeg = getSunAltitudeDeg(time, coordinates);
  if (altitudeDeg > TWILIGHT_MAX_ALTITUDE_DEG) return 'day';
  if (altitudeDeg < TWILIGHT_MIN_ALTITUDE_DEG) return 'night';
  return getSunAltitudeDeg(time + millisecondsInHour, coordinates) > altitudeDeg ? 'dawn' : 'dusk';
}

export function getSkyGradient(phase: SkyPhase, isDarkScheme: boolean): [string, string] {
  return SKY_GRADIENTS[phase][isDarkScheme ? 'dark' : 'light'];
}
