import type { PayRun } from "core/api/payRun";
import { api } from "core/api/request";
import { dateOf } from "core/time";
import { useAction } from "hooks/useAction";
import { download } from "state/download";

export const useBankSheet = () =>
  useAction(({ id, createdAt }: PayRun) =>
    download(
      api("GET /staff/pay-runs/{id}/sheet", { params: { id } }),
      `pay-run-${dateOf(Date.parse(createdAt))}.xlsx`,
    ),
  );
