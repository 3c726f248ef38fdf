import type { Operator } from "../api/common";
import { DEFAULT_PING_RETENTION_DAYS, PING_INTERVAL_MS, TRACKING_MAX_MS } from "../duty";
import {
  ARRIVAL_ACCURACY_M,
  CANCELLATION_NOTICE,
  DEDUCTION_DAYS,
  GPS_GAP_MAX_MS,
  GPS_SILENCE_MAX_MS,
  RECENT_JOB_DAYS,
  SENT_WORK_DAYS,
  MIN_JOB_MS,
  MIN_PHOTOS,
  ON_SITE_M,
} from "../job/thresholds";
import { LOCALES } from "../locales/index";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";
import { DATA_KINDS, type DataKind } from "./dataKinds";

/** Recorded with each application. Raise it whenever the wording or a figure in it changes. */
export const NOTICE_VERSION = "2";

const en = LOCALES.en.text.notices;

export const UNNAMED_OPERATOR: Operator = {
  name: null,
  contact: null,
  pingRetentionDays: DEFAULT_PING_RETENTION_DAYS,
};

export const NOTICE_IDS = ["provider", "dataUse"] as const;
export type NoticeId = (typeof NOTICE_IDS)[number];

export type SectionId = keyof typeof en.provider.sections | keyof typeof en.dataUse.sections;

export interface Notice {
  id: NoticeId;
  title: string;
  /** The whole notice in a sentence or two. */
  point: string;
  sections: {
    id: SectionId;
    heading: string;
    lines: string[];
    kinds: { id: DataKind; name: string; facts: { label: string; text: string }[] }[];
  }[];
}

type Translate = (key: string, values: Record<string, string | number>) => string;

const FIGURES = {
  onSiteM: ON_SITE_M,
  accuracyM: ARRIVAL_ACCURACY_M,
  minMinutes: MIN_JOB_MS / MINUTE_MS,
  minPhotos: MIN_PHOTOS,
  cancellations: CANCELLATION_NOTICE.count,
  cancellationDays: CANCELLATION_NOTICE.days,
  gapHours: GPS_GAP_MAX_MS / HOUR_MS,
  silenceHours: GPS_SILENCE_MAX_MS / HOUR_MS,
  deductionDays: DEDUCTION_DAYS,
  questionDays: RECENT_JOB_DAYS,
  phoneDays: SENT_WORK_DAYS,
  pingSeconds: PING_INTERVAL_MS / SECOND_MS,
  maxHours: TRACKING_MAX_MS / HOUR_MS,
};

/** A notice as Profile and the public page show it. `translate` reads the `notices` namespace. */
export function composeNotice(id: NoticeId, operator: Operator, translate: Translate): Notice {
  const values = {
    ...FIGURES,
    retentionDays: operator.pingRetentionDays,
    photosOnServer: operator.photoRetentionDays
      ? translate("photosKept.days", { days: operator.photoRetentionDays })
      : translate("photosKept.always", {}),
    operator: operator.name ?? translate("unnamedOperator", {}),
    contact: operator.contact ?? translate("noContact", {}),
  };
  const say = (key: string) => translate(key, values);
  const kinds = DATA_KINDS.map((kind) => ({
    id: kind,
    name: say(`kinds.${kind}.name`),
    facts: Object.keys(en.facts).map((fact) => ({
      label: say(`facts.${fact}`),
      text: say(`kinds.${kind}.${fact}`),
    })),
  }));
  return {
    id,
    title: say(`${id}.title`),
    point: say(`${id}.point`),
    sections: Object.entries(en[id].sections).map(([section, { lines }]) => ({
      id: section as SectionId,
      heading: say(`${id}.sections.${section}.heading`),
      lines: lines.map((_, index) => say(`${id}.sections.${section}.lines.${index}`)),
      kinds: section === "kept" ? kinds : [],
    })),
  };
}
