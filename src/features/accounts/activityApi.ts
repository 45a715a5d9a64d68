import {
  generatedApi,
  type ListNotesApiResponse,
  type ListPhoneCallsApiResponse,
  type ListVisitsApiResponse,
} from '../../services/generatedApi';
import { CURSOR_PAGING, MAX_PAGE_SIZE, type Cursor } from '../../services/paging';

function createPageQuery(url: string) {
  return ({ queryArg: accountId, pageParam }: { queryArg: string; pageParam: Cursor }) => ({
    url,
    params: { accountId, cursor: pageParam, limit: MAX_PAGE_SIZE },
  });
}

/** An account's full history, newest first. The replica holds only the last 90 days. */
export const {
  useAccountVisitsInfiniteQuery,
  useAccountNotesInfiniteQuery,
  useAccountCallsInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    accountVisits: build.infiniteQuery<ListVisitsApiResponse, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createPageQuery('/visits'),
      providesTags: ['visits'],
    }),
    accountNotes: build.infiniteQuery<ListNotesApiResponse, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createPageQuery('/notes'),
      providesTags: ['notes'],
    }),
    accountCalls: build.infiniteQuery<ListPhoneCallsApiResponse, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createPageQuery('/phone-calls'),
      providesTags: ['calls'],
    }),
  }),
});
