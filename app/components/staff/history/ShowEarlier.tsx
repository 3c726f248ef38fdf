import Button from "components/Button";
import type { Pages } from "hooks/usePages";
import { useTranslation } from "react-i18next";

/** Reads the next page of a list that is one part of a screen, if there is one. */
export default function ShowEarlier({ read }: Pick<Pages<unknown>, "read">) {
  const { t } = useTranslation("staff");
  if (!read.hasNextPage) return null;
  return (
    <Button
      small
      kind="outline"
      label={t("history.earlier")}
      busy={read.isFetchingNextPage}
      onPress={() => read.fetchNextPage()}
    />
  );
}
