import Button from "components/Button";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { signOut } from "state/signOut";

export default function SignOutButton({ kind }: { kind: "main" | "outline" }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useAction(signOut);
  return (
    <Button kind={kind} label={t("signOut.button")} busy={isPending} onPress={() => mutate()} />
  );
}
