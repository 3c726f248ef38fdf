import { useEffect } from "react";
import { usePages } from "./server";

/** Reads page after page, to the list's end or until there are `enough`. */
export function useAllPages<Item>(
  path: string,
  options?: Parameters<typeof usePages>[1],
  enough: (items: Item[]) => boolean = () => false,
) {
  const { read, items } = usePages<Item>(path, options);
  const { hasNextPage, isFetching, isError, fetchNextPage } = read;
  const short = hasNextPage && !enough(items ?? []);
  useEffect(() => {
    if (short && !isFetching && !isError) void fetchNextPage();
  }, [short, isFetching, isError, fetchNextPage]);
  return { read, items: short ? undefined : items };
}
