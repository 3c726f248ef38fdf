import { composeNotice, type Notice, type NoticeId } from "core/notices/index";
import { useTranslation } from "react-i18next";
import { useSettings } from "state/settings";

export function useNotice(id: NoticeId): Notice {
  const { t } = useTranslation("notices");
  const operator = useSettings((settings) => settings.operator);
  return composeNotice(id, operator, (key, values) => t(key, { ...values, defaultValue: key }));
}
