import type { ReactNode } from 'react';

import { TextButton } from '@/ui/TextButton';

export type RetryableQuery = { isFetching: boolean; refetch: () => unknown };

export function RetryButton({ subject, query }: { subject: string; query: RetryableQuery }): ReactNode {
  return (
    <TextButton
      label="Retry"
      aria-label={`Retry ${subject}`}
      disabled={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
}
