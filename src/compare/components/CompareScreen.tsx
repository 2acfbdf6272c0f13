import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MIN_COMPARED_COUNT, parseComparedBeaches } from '@/compare/selection';

import { BeachPicker } from './BeachPicker';
import { Comparison } from './Comparison';

/** Compares the beaches in the route's `beachIds` parameter, or asks for them if it names fewer than two. */
export function CompareScreen(): ReactNode {
  const { beachIds } = useLocalSearchParams<{ beachIds?: string | string[] }>();
  const beaches = parseComparedBeaches(beachIds);
  return beaches.length < MIN_COMPARED_COUNT ? <BeachPicker /> : <Comparison beaches={beaches} />;
}
