import ReadState from "components/ReadState";
import Screen from "components/Screen";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

interface Props extends ComponentProps<typeof ReadState> {
  title: string;
  /** The read came back without the record that the address names. */
  missing?: boolean;
}

/** A screen whose record has not come. */
export default function LoadingScreen({ title, read, missing }: Props) {
  const { t } = useTranslation("problems");
  const error = missing ? { message: t("not_found") } : read.error;
  return (
    <Screen title={title}>
      <ReadState read={{ error, refetch: () => read.refetch() }} />
    </Screen>
  );
}
