/** The largest `limit` that the server's list routes accept. */
export const MAX_PAGE_SIZE = 200;

/** A page's `cursor` parameter. It is null for the first page, and is then left out of the URL. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of a list route. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }) => page.nextCursor,
};
