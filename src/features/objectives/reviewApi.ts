import {
  generatedApi,
  type ListAccountProgressApiArg,
  type ListAccountProgressApiResponse,
} from '../../services/generatedApi';
import { CURSOR_PAGING, type Cursor } from '../../services/paging';

const PAGE_SIZE = 30;

export type AccountProgressFilters = Omit<ListAccountProgressApiArg, 'cursor' | 'limit'>;

/** The accounts of an objective that a manager reviews, which cover more than the replica holds. */
export const { useAccountProgressPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    accountProgressPages: build.infiniteQuery<
      ListAccountProgressApiResponse,
      AccountProgressFilters,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { objectiveId, ...filters }, pageParam }) => ({
        url: `/objectives/${objectiveId}/accounts`,
        params: { ...filters, cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: ['objectives'],
    }),
  }),
});
