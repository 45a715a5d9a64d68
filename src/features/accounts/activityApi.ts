import {
  generatedApi,
  type ListNotesApiResponse,
  type ListVisitsApiResponse,
} from '../../services/generatedApi';

export const MAX_PAGE_SIZE = 200;

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

function createPageQuery(url: string) {
  return ({ queryArg: accountId, pageParam }: { queryArg: string; pageParam: string }) => ({
    url,
    params: { accountId, cursor: pageParam || undefined, limit: MAX_PAGE_SIZE },
  });
}

/** An account's full history, newest first. The replica holds only the last 90 days. */
export const { useAccountVisitsInfiniteQuery, useAccountNotesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      accountVisits: build.infiniteQuery<ListVisitsApiResponse, string, string>({
        infiniteQueryOptions,
        query: createPageQuery('/visits'),
        providesTags: ['visits'],
      }),
      accountNotes: build.infiniteQuery<ListNotesApiResponse, string, string>({
        infiniteQueryOptions,
        query: createPageQuery('/notes'),
        providesTags: ['notes'],
      }),
    }),
  });
