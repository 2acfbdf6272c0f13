import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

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

/** The query for `GET /beaches/{beachId}/{resource}`, typed from the OpenAPI file and kept for offline use. */
export function createBeachQuery<Resource extends BeachResource>(
  api: AxiosInstance,
  beachId: string,
  resource: Resource,
): BeachQueryOptions<BeachReply<Resource>> {
  return queryOptions({
    queryKey: createBeachQueryKey(beachId, resource),
    async queryFn() {
      const { data } = await api.get<BeachReply<Resource>>(
        `/beaches/${encodeURIComponent(beachId)}/${resource}`,
      );
      return data;
    },
  });
}
