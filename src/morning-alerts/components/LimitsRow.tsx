import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatLimits } from '@/planner/limitText';
import { useUserData } from '@/preferences/store';
import type { IconSymbol } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';

const LIMITS_ICON: IconSymbol = { ios: 'slider.horizontal.3', android: 'tune' };

/** Summarizes the user's limits and opens their editor. */
export function LimitsRow(): ReactNode {
  const { limits, units } = useUserData();
  return (
    <ListRow
      icon={LIMITS_ICON}
      title="Your limits"
      subtitle={formatLimits(limits, units)}
      onPress={() => router.push('/limits')}
    />
  );
}
