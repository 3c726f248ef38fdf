import { useQuery } from "@tanstack/react-query";
import type { ReadName, ReplyOf } from "core/api/calls";
import { type AnyInput, type InputArgument, toRequest } from "core/api/request";
import { call } from "state/session";
import { type ReadOptions, useWhileInFront } from "./useWhileInFront";

export function useRead<Name extends ReadName>(
  name: Name,
  ...[input]: InputArgument<Name, ReadOptions>
) {
  const { params, query, ...options } = (input ?? {}) as AnyInput & ReadOptions;
  return useQuery<ReplyOf<Name>>({
    queryKey: [name, params, query],
    queryFn: () => call(toRequest(name, { params, query })),
    refetchInterval: options.everyMs,
    ...useWhileInFront(name, options),
  });
}
