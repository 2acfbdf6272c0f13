import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { useUnits } from '@/preferences/store';
import { InlineFailure } from '@/readings/LoadFailure';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Provenance } from '@/readings/Provenance';
import { PLOT_HEIGHT } from '@/tides/chartLayout';
import { useTides } from '@/tides/queries';
import { getTideState, listTideSegments, type TideSegment } from '@/tides/tideCurve';
import { describeTurn } from '@/tides/tideText';
import { useNow } from '@/time/clock';
import { formatDayAndTime } from '@/time/localTime';
import { Card, CardHeader } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { formatMeasurement, measureDistance } from '@/units/measurements';

import { TideChart } from './TideChart';

const CONTENT_HEIGHT = 300;

/** Renders nothing on the Great Lakes, and one line where no station is close enough. */
export function TideCard({ beach }: { beach: Beach }): ReactNode {
  return beach.kind === 'ocean' ? <OceanTideCard beach={beach} /> : null;
}

function OceanTideCard({ beach }: { beach: Beach }): ReactNode {
  const query = useTides(beach.id);
  const now = useNow();
  const station = query.data?.station;
  const segments = query.data ? listTideSegments(query.data) : [];
  const isKnown = station && getTideState(segments, now) !== null;

  if (station === null) {
    return (
      <Row style={styles.note}>
        <Icon symbol={icons.tide} size={18} />
        <Text color="textSecondary" style={styles.noteText}>
          No tide station close enough
        </Text>
      </Row>
    );
  }
  return (
    <Card role="group" aria-label="Tide">
      <CardHeader icon={icons.tide} title="Tide" />
      {query.isPending && <TideSkeleton />}
      {isKnown && <TideDetails beach={beach} station={station} segments={segments} />}
      {!isKnown && !query.isPending && (
        <>
          <MeasuredValue measurement={null} />
          <InlineFailure subject="the tides" query={query} />
        </>
      )}
    </Card>
  );
}

function TideSkeleton(): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={30} width="35%" />
      <Skeleton height={PLOT_HEIGHT} />
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton height={16} width="70%" />
    </View>
  );
}

type TideDetailsProps = { beach: Beach; station: Schemas['TideStation']; segments: TideSegment[] };

function TideDetails({ beach, station, segments }: TideDetailsProps): ReactNode {
  const units = useUnits();
  const now = useNow();
  const nextTurns = segments
    .map(({ to }) => to)
    .filter(({ time }) => time > now)
    .slice(0, 2);
  const distance = preventLineBreaks(formatMeasurement(measureDistance(station.distanceMi, units)));
  return (
    <>
      <TideChart beach={beach} segments={segments} />
      {nextTurns.map((turn) => (
        <Row key={turn.time} isSpread accessible>
          <Text variant="label">{describeTurn(turn, units)}</Text>
          <Text>{formatDayAndTime(turn.time, now, beach.timeZone)}</Text>
        </Row>
      ))}
      {station.fetchedAt && (
        <Provenance
          kind="predicted"
          source={`${station.source}, ${station.name}, ${distance} away · above ${station.datum}`}
          observedAt={station.fetchedAt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  noteText: { flex: 1 },
  skeleton: { height: CONTENT_HEIGHT, justifyContent: 'space-between', paddingVertical: spacing.xs },
});
