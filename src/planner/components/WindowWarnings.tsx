import type { ReactNode } from 'react';

import type { NoticeSet } from '@/notices/types';
import { listWindowWarnings } from '@/planner/warnings';
import type { FitWindow } from '@/planner/windows';
import { useNow } from '@/time/clock';
import { Badge } from '@/ui/Badge';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';

import { WarningLine } from './WarningLine';

type WindowWarningsProps = {
  window: FitWindow;
  /** Without a reply, the warnings say that notices could not be checked. */
  notices: NoticeSet | null | undefined;
  /** Set while the request for `notices` is still running. */
  isCheckingNotices?: boolean;
  /** `badge` has its own background, so it also reads on artwork. */
  appearance?: 'line' | 'badge';
};

/** Goes wherever a window is shown. Renders nothing if the window has no warning. */
export function WindowWarnings({
  window,
  notices,
  isCheckingNotices,
  appearance = 'line',
}: WindowWarningsProps): ReactNode {
  const warnings = listWindowWarnings(window, notices, useNow(), isCheckingNotices);
  if (warnings.length === 0) return null;
  return (
    <Row>
      {warnings.map((warning) =>
        appearance === 'badge' ? (
          <Badge key={warning.label} icon={icons.warning} {...warning} />
        ) : (
          <WarningLine key={warning.label} {...warning} />
        ),
      )}
    </Row>
  );
}
