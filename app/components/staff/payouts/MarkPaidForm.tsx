import { Failure } from "components/Banner";
import Button from "components/Button";
import { payRunPaidSchema } from "core/schemas/payRun";
import { showToast } from "device/toast";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import ReferenceField from "./ReferenceField";

interface Props {
  payRunId: string;
  payoutIds: string[];
  onMarked(): void;
}

/** Marks some of a pay run's payouts paid, under one transfer's reference. */
export default function MarkPaidForm({ payRunId: id, payoutIds, onMarked }: Props) {
  const { t } = useTranslation("staff");
  const count = payoutIds.length;
  const form = useForm({
    schema: payRunPaidSchema,
    initial: { providerRef: "" },
    async submit({ providerRef }) {
      const body = { providerRef, payoutIds };
      await write("POST /staff/pay-runs/{id}/paid", { params: { id }, body });
      showToast(t("payRun.marked", { count }));
      onMarked();
    },
  });
  return (
    <>
      <Failure message={form.failure} />
      {count > 0 && (
        <>
          <ReferenceField {...form.field("providerRef")} />
          <Button label={t("payRun.markPaid", { count })} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </>
  );
}
