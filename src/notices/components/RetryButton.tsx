import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { connectionState } from '@/api/connection';
import { TextButton } from '@/ui/TextButton';

export type RetryableQuery = { isFetching: boolean; refetch: () => unknown };

/** Renders nothing without a network, since reconnecting refetches. */
export function RetryButton({ subject, query }: { subject: string; query: RetryableQuery }): ReactNode {
  const { isDeviceConnected } = useSnapshot(connectionState);
  if (!isDeviceConnected) return null;
  return (
    <TextButton
      label="Retry"
      aria-label={`Retry ${subject}`}
      disabled={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
}
