import type { ReactNode } from 'react';

import type { NoticeSet } from '@/notices/types';
import { listWindowWarnings } from '@/planner/warnings';
import type { FitWindow } from '@/planner/windows';
import { useNow } from '@/time/clock';

import { WarningLine } from './WarningLine';

type WindowWarningsProps = {
  window: FitWindow;
  /** Without a reply, the warnings say that notices could not be checked. */
  notices: NoticeSet | null | undefined;
};

/** Renders nothing if the window has no warning. */
export function WindowWarnings({ window, notices }: WindowWarningsProps): ReactNode {
  return <WarningLine warnings={listWindowWarnings(window, notices, useNow())} />;
}
