import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { queryClient } from "api/queryClient";
import type { Page } from "core/api/common";
import { type Query, withQuery } from "core/api/query";
import { useCallback, useEffect, useMemo } from "react";
import { call } from "state/session";

interface ReadOptions {
  query?: Query;
  enabled?: boolean;
  /** How often to read again while the screen is in front. */
  everyMs?: number;
  /** Keeps the last result on screen while a changed query loads, as a search needs. */
  keepLast?: boolean;
}

const LIVE_PAGES = 3;

const get = <Body>(path: string, query?: Query) =>
  call<Body>({ method: "GET", path: withQuery(path, query) });

/** A screen reads only while it is in front, and again each time it comes back. */
function useWhileInFront(path: string, { enabled = true, keepLast }: ReadOptions) {
  const focused = useIsFocused();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
    }, [path]),
  );
  return {
    enabled: enabled && focused,
    placeholderData: keepLast ? keepPreviousData : undefined,
  };
}

export function useRead<Body>(path: string, options: ReadOptions = {}) {
  return useQuery<Body>({
    queryKey: [path, options.query],
    queryFn: () => get<Body>(path, options.query),
    refetchInterval: options.everyMs,
    ...useWhileInFront(path, options),
  });
}

/** A paged list. `items` holds every page read so far. */
export function usePages<Item, Body extends Page<Item> = Page<Item>>(
  path: string,
  options: ReadOptions = {},
) {
  const read = useInfiniteQuery({
    queryKey: [path, options.query, "pages"],
    queryFn: ({ pageParam }) => get<Body>(path, { ...options.query, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    ...useWhileInFront(path, options),
    // Reading again means reading every page, which is too much once the list is scrolled far.
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= LIVE_PAGES && (options.everyMs ?? false),
  });
  const items = useMemo(() => read.data?.pages.flatMap((page) => page.items), [read.data]);
  return { read, items };
}

export type Pages<Item> = ReturnType<typeof usePages<Item>>;

/** Reads everything under a path again whenever `sign` changes. */
export function useRereadOn(path: string, sign: string): void {
  useEffect(() => {
    void queryClient.invalidateQueries(
      { predicate: ({ queryKey }) => String(queryKey[0]).startsWith(path) },
      { cancelRefetch: false },
    );
  }, [path, sign]);
}

/** Sends a write at once, never later. Whatever is on screen is then read again. */
export async function write<Body>(
  path: string,
  body?: unknown,
  method: "POST" | "PUT" | "PATCH" = "POST",
): Promise<Body> {
  try {
    return await call<Body>({ method, path, body });
  } finally {
    // After a refusal too, since it often means that the screen was out of date.
    void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.lasting });
  }
}

/** Gives a button its busy and failed states: `mutate`, `isPending` and `error`. */
export const useAction = <Input = void, Output = unknown>(run: (input: Input) => Promise<Output>) =>
  useMutation({ mutationFn: run });
