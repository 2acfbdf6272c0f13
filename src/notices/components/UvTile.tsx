import type { ReactNode } from 'react';

import { hasEnded } from '@/notices/activeNotices';
import type { DisplayState } from '@/notices/hooks/useDisplayStates';
import type { UvNotice } from '@/notices/types';
import { useNow } from '@/time/clock';
import { formatDayAndTime } from '@/time/localTime';
import { Text } from '@/ui/Text';

import { EmptyTile, NoticeTile } from './NoticeTile';
import type { RetryableQuery } from './RetryButton';

const TITLE = 'UV index today';

type UvTileProps = { uv: UvNotice | undefined; timeZone: string; state: DisplayState; query: RetryableQuery };

export function UvTile({ uv, timeZone, state, query }: UvTileProps): ReactNode {
  const now = useNow();
  if (!uv || hasEnded(uv, now)) {
    return <EmptyTile title={TITLE} state={state} noneCaption="EPA · index not known" query={query} />;
  }
  return (
    <NoticeTile title={TITLE}>
      <Text variant="heading">
        {uv.uvIndex} · {uv.headline}
      </Text>
      <Text variant="caption" color="textSecondary">
        {uv.agency} · {formatDayAndTime(Date.parse(uv.issued), now, timeZone)}
      </Text>
    </NoticeTile>
  );
}
