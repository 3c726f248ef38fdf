import IconReported from "@material-symbols/svg-400/rounded/flag.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconNotes from "@material-symbols/svg-400/rounded/sticky_note_2.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { openFlags } from "core/job/progress";
import { FIX_MAX_AGE_MS } from "core/job/thresholds";
import { useSeenAtGate } from "hooks/job/useSeenAtGate";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { flagCause, presetWords } from "utils/flagWords";
import AddressCard from "./AddressCard";
import CarHeading, { BriefCarHeading } from "./CarHeading";
import Checklist from "./Checklist";
import GateCard from "./GateCard";
import JobMap from "./JobMap";
import JobPhotos from "./JobPhotos";
import JobSteps from "./JobSteps";
import JobTools from "./JobTools";
import SeenAtGate from "./SeenAtGate";
import StuckCard from "./StuckCard";

const FIRST = ["gate", "heading", "seen", "stuck", "reported"] as const;
const LAST = ["checklist", "held", "map", "photos", "tools", "steps"] as const;

/** What matters at each stage comes first. With a bay, the partner needs no address. */
const ORDERS = {
  toAddress: [...FIRST, "address", "notes", "carMissing", ...LAST],
  toBay: [...FIRST, "notes", "carMissing", "address", ...LAST],
  working: [
    "briefHeading",
    "stuck",
    "reported",
    "checklist",
    "notes",
    "seen",
    "held",
    "photos",
    "tools",
    "address",
    "steps",
  ],
} as const;

interface Props {
  view: JobView;
  onCamera(): void;
  onAllTicked?(): void;
}

export default function UnfinishedJobSections({ view, onCamera, onAllTicked }: Props) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { job } = view;
  const { assignmentId, notes, cannotDoAt } = job;
  const flags = openFlags(job);
  // While the fix is fresh there is GPS, and nothing to say.
  const seenAt = useSeenAtGate(assignmentId, FIX_MAX_AGE_MS);

  const sections = {
    gate: <GateCard />,
    heading: <CarHeading view={view} />,
    briefHeading: <BriefCarHeading job={job} />,
    seen: seenAt && <SeenAtGate time={seenAt} />,
    stuck: <StuckCard view={view} />,
    reported: cannotDoAt && (
      <Banner icon={IconReported} title={t("job.reportedTitle")} lines={[t("job.reportedText")]} />
    ),
    notes: notes ? (
      <Banner icon={IconNotes} tone="plain" title={t("job.notes")} lines={[notes]} />
    ) : null,
    carMissing: !cannotDoAt && (
      <Button
        small
        kind="outline"
        label={presetWords("car_missing")}
        onPress={() => navigation.navigate("Capture", { assignmentId, of: "bay" })}
      />
    ),
    address: <AddressCard job={job} />,
    checklist: <Checklist job={job} onAllTicked={onAllTicked} />,
    held: flags.length > 0 && (
      <Banner icon={IconReview} title={t("hold.title")} lines={flags.map(flagCause)} />
    ),
    map: <JobMap job={job} />,
    photos: <JobPhotos view={view} />,
    tools: job.arrivedAt && <JobTools job={job} onCamera={onCamera} />,
    steps: <JobSteps view={view} />,
  };
  const order = ORDERS[job.startedAt ? "working" : job.bay ? "toBay" : "toAddress"];
  return order.map((name) => <Fragment key={name}>{sections[name]}</Fragment>);
}
