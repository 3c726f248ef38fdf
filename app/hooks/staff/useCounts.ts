import { LIVE } from "api/queryClient";
import type { StaffPartner } from "core/api/partner";
import type { Query } from "core/api/query";
import { useAllPages } from "hooks/useAllPages";

// A badge stops at "99+".
const MOST_COUNTED = 100;

const useWaiting = <Item>(path: string, query?: Query) =>
  useAllPages<Item>(path, { ...LIVE, query }, (items) => items.length >= MOST_COUNTED).items;

export const useFlagCount = () => useWaiting("/staff/flags")?.length;
export const useNoticeCount = () => useWaiting("/staff/notices", { handled: false })?.length;
export const useApplicantCount = () =>
  useWaiting<StaffPartner>("/staff/partners", { status: "pending" })?.filter(
    ({ appliedAt }) => appliedAt,
  ).length;
