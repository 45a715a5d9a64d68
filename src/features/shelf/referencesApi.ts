import { generatedApi, type ListProductReferencesApiResponse } from '../../services/generatedApi';
import { CURSOR_PAGING, type Cursor } from '../../services/paging';

const PAGE_SIZE = 12;

/** Without `productId`, lists the references of brands outside the catalog. */
export const { useReferencePagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    referencePages: build.infiniteQuery<
      ListProductReferencesApiResponse,
      { productId?: string },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/product-references',
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: ['shelves'],
    }),
  }),
});
