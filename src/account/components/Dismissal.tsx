import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/navigation/goBack';

/** Closes the screen that renders it, as soon as that screen is on top. */
export function Dismissal(): ReactNode {
  useFocusEffect(goBack);
  return null;
}
