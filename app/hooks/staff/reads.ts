import type { Query } from "core/api/query";
import type { BookingDetail, Package, StaffPartner } from "core/api/staff";
import { SECOND_MS } from "core/time";
import { usePages, useRead } from "hooks/server";
import { useEffect } from "react";
import type { StaffRoutes } from "screens/staff/routes";

/** Staff leave a list open at a desk, and partners' work should appear in it. */
export const LIVE = { everyMs: 30 * SECOND_MS };

// A badge stops at "99+".
const MOST_COUNTED = 100;

/** Reads page after page, to the list's end or until there are `enough`. */
export function useItems<Item>(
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

const useWaiting = <Item>(path: string, query?: Query) =>
  useItems<Item>(path, { ...LIVE, query }, (items) => items.length >= MOST_COUNTED).items;

export const useFlagCount = () => useWaiting("/staff/flags")?.length;
export const useNoticeCount = () => useWaiting("/staff/notices", { handled: false })?.length;
export const useApplicantCount = () =>
  useWaiting<StaffPartner>("/staff/partners", { status: "pending" })?.filter(
    ({ appliedAt }) => appliedAt,
  ).length;

export const usePackages = () => useItems<Package>("/staff/packages");

export const useBooking = (id: string) =>
  useRead<BookingDetail>(`/staff/bookings/${encodeURIComponent(id)}`, LIVE);

export const useStaffPartner = (id: string) =>
  useRead<StaffPartner>(`/staff/partners/${encodeURIComponent(id)}`);

export function useAssignment({ bookingId, assignmentId }: StaffRoutes["Deduct"]) {
  const read = useBooking(bookingId);
  const job = read.data?.assignments.find((one) => one.assignmentId === assignmentId);
  return { read, booking: read.data, job };
}
