import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/connection';
import { Banner } from '@/ui/Banner';
import { icons } from '@/ui/icons';
import { TextButton } from '@/ui/TextButton';

type RefreshFailureProps = { refresh: { isFetching: boolean; refetch: () => unknown } };

/** Says that earlier values stand in for a request that the server refused. Offline has its own banner. */
export function RefreshFailure({ refresh }: RefreshFailureProps): ReactNode {
  if (useIsOffline()) return null;
  return (
    <Banner
      icon={icons.warning}
      title="Couldn’t refresh"
      message="Showing the last values this phone received."
      action={
        <TextButton
          label={refresh.isFetching ? 'Retrying…' : 'Retry'}
          color="notice"
          disabled={refresh.isFetching}
          onPress={refresh.refetch}
        />
      }
    />
  );
}
