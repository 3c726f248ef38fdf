import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { ReadName, ReplyOf } from "core/api/calls";
import type { Page } from "core/api/common";
import { type AnyInput, type InputArgument, toRequest } from "core/api/request";
import { useMemo } from "react";
import { call } from "state/session";
import { type ReadOptions, useWhileInFront } from "./useWhileInFront";

export type ListName = {
  [Name in ReadName]: ReplyOf<Name> extends Page<unknown> ? Name : never;
}[ReadName];

type ItemOf<Name extends ListName> = ReplyOf<Name>["items"][number];

export interface Pages<Item, Body = unknown> {
  read: UseInfiniteQueryResult<InfiniteData<Body>>;
  /** Of every page read so far. */
  items: Item[] | undefined;
}

const LIVE_PAGES = 5;

export function usePages<Name extends ListName>(
  name: Name,
  ...[input]: InputArgument<Name, ReadOptions>
): Pages<ItemOf<Name>, ReplyOf<Name>> {
  const { params, query, ...options } = (input ?? {}) as AnyInput & ReadOptions;
  const read = useInfiniteQuery({
    queryKey: [name, params, query, "pages"],
    queryFn: ({ pageParam: cursor }) =>
      call(toRequest(name, { params, query: { ...query, cursor } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    ...useWhileInFront(name, options),
    // Reading again means reading every page, which is too much once the list is scrolled far.
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= LIVE_PAGES && (options.everyMs ?? false),
  });
  const items = useMemo(
    () => read.data?.pages.flatMap<ItemOf<Name>>((page) => page.items),
    [read.data],
  );
  return { read, items };
}
