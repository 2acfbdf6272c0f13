import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';

import { Provenance, type ProvenanceProps } from './Provenance';

type SourceProvenanceProps = Pick<ProvenanceProps, 'subject' | 'layout'> & {
  /** A reading or a forecast series. */
  of: Schemas['Provenance'] | undefined;
};

/** The Provenance of a reading or series from the API. Without a value there is none, and it renders nothing. */
export function SourceProvenance({ of: origin, ...props }: SourceProvenanceProps): ReactNode {
  if (!origin?.observedAt) return null;
  return <Provenance kind={origin.kind} source={origin.source} observedAt={origin.observedAt} {...props} />;
}
