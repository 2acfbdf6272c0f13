import type { ReactNode } from 'react';

import type { WindowWarning } from '@/notices/windowWarnings';
import { Badge } from '@/ui/Badge';
import { icons } from '@/ui/icons';

/** One badge per warning, for a parent that lays them out. A badge also reads on artwork. */
export function WarningBadges({ warnings }: { warnings: readonly WindowWarning[] }): ReactNode {
  return warnings.map((warning) => <Badge key={warning.label} icon={icons.warning} {...warning} />);
}
