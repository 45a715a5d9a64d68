import {
  generatedApi,
  type ListInsightsApiArg,
  type ListInsightsApiResponse,
} from '../../services/generatedApi';

const PAGE_SIZE = 30;

export type InsightFilters = Omit<ListInsightsApiArg, 'cursor' | 'limit'>;

const insightsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listInsightPages: build.infiniteQuery<ListInsightsApiResponse, InsightFilters, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/insights',
        params: { ...queryArg, cursor: pageParam ?? undefined, limit: PAGE_SIZE },
      }),
      providesTags: ['insights'],
    }),
  }),
});

export const { useListInsightPagesInfiniteQuery } = insightsApi;
