export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread these after a generated `…InfiniteOptions()`, which leaves the cursor to its caller. */
export const CURSOR_PAGE_OPTIONS = {
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};
