import type { ReactNode } from 'react';

import { isInEffect } from '@/notices/activeNotices';
import type { DisplayState } from '@/notices/hooks/useDisplayStates';
import type { UvNotice } from '@/notices/types';
import { useNow } from '@/time/clock';
import { formatClockTime } from '@/time/localTime';
import { Text } from '@/ui/Text';

import { EmptyTile, NoticeTile } from './NoticeTile';
import type { RetryableQuery } from './RetryButton';

const TITLE = 'UV index today';

type UvTileProps = { uv: UvNotice | undefined; timeZone: string; state: DisplayState; query: RetryableQuery };

export function UvTile({ uv, timeZone, state, query }: UvTileProps): ReactNode {
  const now = useNow();
  if (!uv || !isInEffect(uv, now)) {
    // A reply that holds yesterday's index says nothing about today's.
    const emptyState = uv && state === 'current' ? 'outdated' : state;
    return <EmptyTile title={TITLE} state={emptyState} noneCaption="EPA · index not known" query={query} />;
  }
  return (
    <NoticeTile title={TITLE}>
      <Text variant="heading">
        {uv.uvIndex} · {uv.headline}
      </Text>
      <Text variant="caption">{uv.town}</Text>
      <Text variant="caption" color="textSecondary">
        {uv.agency} · {formatClockTime(Date.parse(uv.issued), timeZone)}
      </Text>
    </NoticeTile>
  );
}
