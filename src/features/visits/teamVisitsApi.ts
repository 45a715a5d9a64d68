import {
  generatedApi,
  type ListVisitsApiArg,
  type ListVisitsApiResponse,
} from '../../services/generatedApi';
import { CURSOR_PAGING, type Cursor } from '../../services/paging';

const PAGE_SIZE = 30;

export type TeamVisitFilters = Omit<ListVisitsApiArg, 'cursor' | 'limit'>;

/** The visits that a manager reviews, which cover more than the replica holds. */
export const { useTeamVisitPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    teamVisitPages: build.infiniteQuery<ListVisitsApiResponse, TeamVisitFilters, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/visits',
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: ['visits'],
    }),
  }),
});
