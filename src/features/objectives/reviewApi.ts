import {
  generatedApi,
  type ListAccountProgressApiArg,
  type ListAccountProgressApiResponse,
  type ListVisitsApiArg,
  type ListVisitsApiResponse,
} from '../../services/generatedApi';

const PAGE_SIZE = 30;

export type AccountProgressFilters = Omit<ListAccountProgressApiArg, 'cursor' | 'limit'>;
export type TeamVisitFilters = Omit<ListVisitsApiArg, 'cursor' | 'limit'>;

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** The paged lists that a manager reviews. They cover more than the replica holds. */
export const { useAccountProgressPagesInfiniteQuery, useTeamVisitPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      accountProgressPages: build.infiniteQuery<
        ListAccountProgressApiResponse,
        AccountProgressFilters,
        string
      >({
        infiniteQueryOptions,
        query: ({ queryArg: { objectiveId, ...filters }, pageParam }) => ({
          url: `/objectives/${objectiveId}/accounts`,
          params: { ...filters, cursor: pageParam || undefined, limit: PAGE_SIZE },
        }),
        providesTags: ['objectives'],
      }),
      teamVisitPages: build.infiniteQuery<ListVisitsApiResponse, TeamVisitFilters, string>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/visits',
          params: { ...queryArg, cursor: pageParam || undefined, limit: PAGE_SIZE },
        }),
        providesTags: ['visits'],
      }),
    }),
  });
