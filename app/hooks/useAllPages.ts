import type { InputArgument } from "core/api/request";
import { useEffect } from "react";
import { type ListName, usePages } from "./usePages";
import type { ReadOptions } from "./useWhileInFront";

/** Reads page after page to the list's end, and gives `items` only then. For short lists. */
export function useAllPages<Name extends ListName>(
  name: Name,
  ...input: InputArgument<Name, ReadOptions>
) {
  const { read, items } = usePages(name, ...input);
  const { hasNextPage, isFetching, isError, fetchNextPage } = read;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { read, items: hasNextPage ? undefined : items };
}
