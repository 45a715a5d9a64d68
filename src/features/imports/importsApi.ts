import { generatedApi, type ListImportsApiResponse } from '../../services/generatedApi';
import { CURSOR_PAGING, type Cursor } from '../../services/paging';

/** The org's imports, newest first. */
export const { useImportHistoryInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    importHistory: build.infiniteQuery<ListImportsApiResponse, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/imports', params: { cursor: pageParam } }),
      providesTags: ['imports'],
    }),
  }),
});
