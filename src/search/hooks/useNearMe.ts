import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/platform/services';
import { locateNearestBeaches, type NearMeResult } from '@/search/nearestBeaches';

export type NearMeState = { status: 'idle' } | { status: 'locating' } | NearMeResult;

type NearMe = {
  state: NearMeState;
  /** Asks for permission and takes one position fix. */
  locate: (callbacks?: { onSuccess: (result: NearMeResult) => void }) => void;
  /** Returns to idle, and ignores a fix that is still pending. */
  reset: () => void;
};

export function useNearMe(): NearMe {
  const { location } = useServices();
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: () => locateNearestBeaches(location),
    gcTime: 0,
  });
  const locate = useCallback<NearMe['locate']>((callbacks) => mutate(undefined, callbacks), [mutate]);
  return {
    state: data ?? { status: isPending ? 'locating' : 'idle' },
    locate,
    reset,
  };
}
