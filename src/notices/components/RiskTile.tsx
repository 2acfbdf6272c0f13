import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import type { DisplayState } from '@/notices/hooks/useDisplayStates';
import { formatRiskPeriod, getDefaultRiskLabel, RISK_COLORS } from '@/notices/presentation';
import type { RiskNotice } from '@/notices/types';
import { useNow } from '@/time/clock';
import { formatDayAndTime } from '@/time/localTime';
import { Text } from '@/ui/Text';

import { EmptyTile, NoticeTile } from './NoticeTile';
import type { RetryableQuery } from './RetryButton';

type RiskTileProps = {
  beach: Beach;
  /** The current period, or else the next one. */
  risk: RiskNotice | undefined;
  state: DisplayState;
  query: RetryableQuery;
};

export function RiskTile({ beach, risk, state, query }: RiskTileProps): ReactNode {
  const now = useNow();
  if (!risk) {
    const title = getDefaultRiskLabel(beach);
    return <EmptyTile title={title} state={state} noneCaption="NWS · risk not known" query={query} />;
  }
  const isUpcoming = Date.parse(risk.starts) > now;
  const hasLowerSubArea = risk.subAreas.some(({ level }) => level !== risk.severity);
  return (
    <NoticeTile title={risk.label} onPress={() => router.push(`/rip-current/${beach.id}`)}>
      <Text variant="heading" color={isUpcoming ? 'text' : RISK_COLORS[risk.severity]}>
        {isUpcoming ? 'Not known now' : `“${risk.headline}”`}
      </Text>
      {isUpcoming && (
        <Text variant="captionStrong" color={RISK_COLORS[risk.severity]}>
          {formatRiskPeriod(risk, now, beach.timeZone)}: “{risk.headline}”
        </Text>
      )}
      {!isUpcoming && hasLowerSubArea && <Text variant="caption">Varies by area</Text>}
      <Text variant="caption" color="textSecondary">
        NWS · {formatDayAndTime(Date.parse(risk.issued), now, beach.timeZone)}
      </Text>
      {state !== 'current' && state !== 'loading' && (
        <Text variant="captionStrong" color="notice">
          May be out of date
        </Text>
      )}
    </NoticeTile>
  );
}
