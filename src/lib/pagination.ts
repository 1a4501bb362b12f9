import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread these after a generated `…InfiniteOptions()`, which leaves the cursor to its caller. */
export const CURSOR_PAGE_OPTIONS = {
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export function listPageItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
