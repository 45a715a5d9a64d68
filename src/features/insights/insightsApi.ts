import {
  generatedApi,
  type ListInsightsApiArg,
  type ListInsightsApiResponse,
} from '../../services/generatedApi';
import { CURSOR_PAGING, type Cursor } from '../../services/paging';

const PAGE_SIZE = 30;

export type InsightFilters = Omit<ListInsightsApiArg, 'cursor' | 'limit'>;

const insightsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listInsightPages: build.infiniteQuery<ListInsightsApiResponse, InsightFilters, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/insights',
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: ['insights'],
    }),
  }),
});

export const { useListInsightPagesInfiniteQuery } = insightsApi;
