import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { ConditionsQuery } from '@/conditions/queries';
import { InlineFailure } from '@/readings/LoadFailure';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { ReadingSkeleton } from '@/readings/ReadingSkeleton';
import { Card, CardHeader } from '@/ui/Card';
import type { IconSymbol } from '@/ui/icons';

type ReadingCardProps = {
  icon: IconSymbol;
  title: string;
  /** The card's topic within a sentence: "the waves". */
  subject: string;
  query: ConditionsQuery;
  /** The height of the loaded content, which the skeleton holds. */
  contentHeight: number;
  children: (conditions: Schemas['Conditions']) => ReactNode;
};

/** The frame of a card that shows part of a beach's conditions, with its loading and failed states. */
export function ReadingCard({
  icon,
  title,
  subject,
  query,
  contentHeight,
  children,
}: ReadingCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <CardHeader icon={icon} title={title} />
      {query.data && children(query.data)}
      {query.isPending && <ReadingSkeleton height={contentHeight} />}
      {query.isLoadingError && (
        <>
          <MeasuredValue measurement={null} />
          <InlineFailure subject={subject} query={query} />
        </>
      )}
    </Card>
  );
}
