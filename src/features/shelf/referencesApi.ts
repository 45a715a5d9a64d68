import { generatedApi, type ListProductReferencesApiResponse } from '../../services/generatedApi';

const PAGE_SIZE = 12;

/** Without `productId`, lists the references of brands outside the catalog. */
export const { useReferencePagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    referencePages: build.infiniteQuery<
      ListProductReferencesApiResponse,
      { productId?: string },
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/product-references',
        params: { ...queryArg, cursor: pageParam ?? undefined, limit: PAGE_SIZE },
      }),
      providesTags: ['shelves'],
    }),
  }),
});
