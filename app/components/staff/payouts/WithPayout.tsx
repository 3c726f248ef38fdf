import LoadingScreen from "components/staff/LoadingScreen";
import type { StaffPayout } from "core/api/wallet";
import { useRead } from "hooks/useRead";
import type { ReactElement } from "react";

interface Props {
  payoutId: string;
  /** Of the screen, while the payout loads. */
  title: string;
  children(payout: StaffPayout): ReactElement;
}

export default function WithPayout({ payoutId, title, children }: Props) {
  const read = useRead("GET /staff/payouts/{id}", { params: { id: payoutId } });
  return read.data ? children(read.data) : <LoadingScreen title={title} read={read} />;
}
