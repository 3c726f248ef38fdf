import { useAction } from "hooks/server";
import { signOut } from "hooks/signOut";
import { useTranslation } from "react-i18next";
import Button from "./Button";

export default function SignOutButton({ kind }: { kind: "main" | "outline" }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useAction(signOut);
  return (
    <Button kind={kind} label={t("signOut.button")} busy={isPending} onPress={() => mutate()} />
  );
}
