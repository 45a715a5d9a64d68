import { generatedApi, type ListImportsApiResponse } from '../../services/generatedApi';

/** The org's imports, newest first. */
export const { useImportHistoryInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    importHistory: build.infiniteQuery<ListImportsApiResponse, void, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
      query: ({ pageParam }) => ({ url: '/imports', params: { cursor: pageParam || undefined } }),
      providesTags: ['imports'],
    }),
  }),
});
