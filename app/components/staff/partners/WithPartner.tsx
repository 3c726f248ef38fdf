import LoadingScreen from "components/staff/LoadingScreen";
import type { StaffPartner } from "core/api/partner";
import { useRead } from "hooks/useRead";
import type { ReactElement } from "react";

interface Props {
  partnerId: string;
  /** Of the screen, while the partner loads. */
  title: string;
  children(partner: StaffPartner): ReactElement;
}

export default function WithPartner({ partnerId, title, children }: Props) {
  const read = useRead("GET /staff/partners/{id}", { params: { id: partnerId } });
  return read.data ? children(read.data) : <LoadingScreen title={title} read={read} />;
}
