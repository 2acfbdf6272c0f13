import type { AxiosInstance } from 'axios';
import DataLoader from 'dataloader';

import type { BeachQueryOptions } from '@/api/beachQuery';
import { createBeachQueryKey, getRefreshIntervalMs } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

import { mergeSummaries } from './mergeSummaries';

export type SummaryResult = Schemas['BeachSummaryResult'];

/** The most ids that `/beach-summaries` accepts. */
const MAX_BATCH_SIZE = 50;
/** Queries start as their stored copies are read, one by one. This delay gathers them into one batch. */
const BATCH_DELAY_MS = 50;

const loadersByApi = new WeakMap<AxiosInstance, DataLoader<string, SummaryResult>>();

async function fetchSummaries(
  api: AxiosInstance,
  beachIds: readonly string[],
): Promise<(SummaryResult | Error)[]> {
  const { data } = await api.get<Schemas['BeachSummaries']>('/beach-summaries', { params: { beachIds } });
  return beachIds.map(
    (beachId) =>
      data.beaches.find((result) => result.beachId === beachId) ??
      new Error(`The /beach-summaries reply omits beachId ${beachId}.`),
  );
}

function getLoader(api: AxiosInstance): DataLoader<string, SummaryResult> {
  const loader =
    loadersByApi.get(api) ??
    new DataLoader((beachIds: readonly string[]) => fetchSummaries(api, beachIds), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_DELAY_MS),
    });
  loadersByApi.set(api, loader);
  return loader;
}

/** One beach's summary. It is cached and stored on its own, and requested in a batch with the others. */
export function createSummaryQuery(api: AxiosInstance, beachId: string): BeachQueryOptions<SummaryResult> {
  return {
    queryKey: createBeachQueryKey(beachId, 'summary'),
    async queryFn({ client, queryKey }): Promise<SummaryResult> {
      const result = await getLoader(api).load(beachId);
      const cachedSummary = client.getQueryData<SummaryResult>(queryKey)?.summary ?? null;
      return { ...result, summary: mergeSummaries(cachedSummary, result.summary) };
    },
    refetchInterval: ({ state }) => getRefreshIntervalMs(state, ({ status }) => status === 'pending'),
  };
}
