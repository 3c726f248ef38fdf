import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { api } from "core/api/request";
import { call } from "state/session";

/** The times that a move would give. They are read again only when asked, so they hold still. */
export const useMovePlan = (partnerId: string, bookingIds: string[]) =>
  useQuery({
    queryKey: ["move plan", partnerId, bookingIds],
    queryFn: () =>
      call(api("POST /staff/bookings/move", { body: { partnerId, bookingIds, preview: true } })),
    enabled: bookingIds.length > 0,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
