import IconJobs from "@material-symbols/svg-400/rounded/directions_car.svg";
import Hero from "components/Hero";
import { Line } from "components/Layout";
import PagedList from "components/PagedList";
import Row from "components/Row";
import RecordScreen from "components/staff/partners/RecordScreen";
import StatusChip from "components/StatusChip";
import Text from "components/Text";
import type { PartnerJob } from "core/api/partner";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { whenOf } from "utils/staffWords";

export default function PartnerJobsScreen({ route, navigation }: ScreenProps<"PartnerJobs">) {
  const { t } = useTranslation("staff");
  const { partnerId } = route.params;
  const pages = usePages("GET /staff/partners/{id}/jobs", { params: { id: partnerId } });
  const open = ({ bookingId }: PartnerJob) => navigation.navigate("Booking", { bookingId });
  const payWords = ({ pay }: PartnerJob) => (pay === "none" ? "" : t(`partner.pay.${pay}`));
  return (
    <RecordScreen partnerId={partnerId} title={t("partner.jobs")}>
      <PagedList<PartnerJob>
        pages={pages}
        keyOf={(job) => job.assignmentId}
        onOpen={open}
        columns={[
          { title: t("partner.columns.car"), cell: (job) => formatPlate(job.plate) },
          { title: t("partner.columns.when"), cell: whenOf, flex: 2 },
          { title: t("shared.status"), cell: (job) => <StatusChip status={job.status} /> },
          {
            title: t("partner.columns.amount"),
            cell: (job) => formatRupees(job.payoutAmountPaise),
          },
          { title: t("partner.columns.pay"), cell: payWords },
        ]}
        render={(job) => (
          <Row
            title={formatPlate(job.plate)}
            value={formatRupees(job.payoutAmountPaise)}
            detail={whenOf(job)}
            onPress={() => open(job)}
          >
            <Line>
              <StatusChip status={job.status} />
              <Text quiet>{payWords(job)}</Text>
            </Line>
          </Row>
        )}
        empty={<Hero icon={IconJobs} title={t("partner.noJobs")} />}
      />
    </RecordScreen>
  );
}
