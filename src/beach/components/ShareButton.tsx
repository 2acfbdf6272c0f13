import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useShareBeach } from '@/sharing/useShareBeach';
import { IconButton } from '@/ui/IconButton';
import { icons } from '@/ui/icons';

export function ShareButton({ beach }: { beach: Beach }): ReactNode {
  const shareBeach = useShareBeach(beach);
  // A message outlives its readings and notices, so it carries the link instead of the values.
  const lines = ['Water, waves, wind and official notices in Seaward.'];
  return <IconButton isInHeader icon={icons.share} label="Share beach" onPress={() => shareBeach(lines)} />;
}
