import type { ReactNode } from 'react';

import { groupBySource, type NamedSeries } from '@/planner/sources';
import { capitalizeText, joinWords } from '@/planner/words';
import { ReadingsFooter, WAVE_LABEL } from '@/readings/ReadingsFooter';
import { SourceProvenance } from '@/readings/SourceProvenance';
import { Text } from '@/ui/Text';

type ForecastFooterProps = {
  namedSeries: NamedSeries[];
  /** Further source lines. */
  children?: ReactNode;
};

export function ForecastFooter({ namedSeries, children }: ForecastFooterProps): ReactNode {
  return (
    <ReadingsFooter>
      <Text variant="captionStrong" color="textSecondary">
        {WAVE_LABEL}
      </Text>
      {groupBySource(namedSeries).map(({ names, series }) => (
        <SourceProvenance
          key={names[0]}
          of={series}
          layout="line"
          subject={capitalizeText(joinWords(names))}
        />
      ))}
      {children}
    </ReadingsFooter>
  );
}
