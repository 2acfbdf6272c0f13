import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useIsFocused } from 'expo-router';

import { createBeachQueryKey } from './queryClient';
import type { paths } from './schema';

type BeachResource = 'conditions' | 'forecast' | 'tides' | 'notices' | 'marine-life';

type BeachReply<Resource extends BeachResource> = paths[Extract<
  keyof paths,
  `/beaches/{${string}}/${Resource}`
>] extends {
  get: { responses: { 200: { content: { 'application/json': infer Reply } } } };
}
  ? Reply
  : never;

export type BeachQueryOptions<Reply> = UseQueryOptions<Reply, Error, Reply, string[]>;

/** Calls `GET /beaches/{beachId}/{resource}`. The reply's type comes from the OpenAPI file. */
export async function fetchBeachResource<Resource extends BeachResource>(
  api: AxiosInstance,
  beachId: string,
  resource: Resource,
  params?: Record<string, string>,
): Promise<BeachReply<Resource>> {
  const { data } = await api.get<BeachReply<Resource>>(`/beaches/${beachId}/${resource}`, { params });
  return data;
}

/**
 * The query for one of a beach's public resources, which is kept on the device for offline use.
 * `mergeReplies` can fill the failed parts of a reply from the cached one.
 */
export function createBeachQuery<Resource extends BeachResource>(
  api: AxiosInstance,
  beachId: string,
  resource: Resource,
  mergeReplies?: (cached: BeachReply<Resource>, received: BeachReply<Resource>) => BeachReply<Resource>,
): BeachQueryOptions<BeachReply<Resource>> {
  return {
    queryKey: createBeachQueryKey(beachId, resource),
    async queryFn({ client, queryKey }) {
      const received = await fetchBeachResource(api, beachId, resource);
      const cached = client.getQueryData<BeachReply<Resource>>(queryKey);
      return cached && mergeReplies ? mergeReplies(cached, received) : received;
    },
  };
}

/** Runs a query only while its screen is in front. A covered screen keeps its data, and refreshes on return. */
export function useScreenQuery<Reply>(options: BeachQueryOptions<Reply>): UseQueryResult<Reply> {
  return useQuery({ ...options, enabled: useIsFocused() });
}
