import { api } from "core/api/request";
import { resumeSignIn, useRedirect, useSignInRequest } from "device/signIn";
import { useAction } from "hooks/useAction";
import { useLanguage } from "hooks/useLanguage";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { beginAccount } from "state/account";
import { connect } from "state/connect";
import { useSession } from "state/session";
import { saveSettings } from "state/settings";

export function useSignIn() {
  const { t } = useTranslation();
  const request = useSignInRequest(useLanguage());
  const redirect = useRedirect();
  const { mutate, isPending, isError } = useAction(async (attempt: Promise<string | null>) => {
    const token = await attempt;
    if (token) await beginAccount(token);
  });

  // This one call also tells the screen whether there is a signal.
  useEffect(() => {
    const link = connect(null);
    link.subscribe(() => useSession.setState({ online: link.isOnline() }));
    void link
      .call(api("GET /operator"))
      .then((result) =>
        result.kind === "ok" ? saveSettings({ operator: result.body }) : undefined,
      );
    return () => link.close();
  }, []);

  useEffect(() => {
    if (redirect) mutate(resumeSignIn(redirect));
  }, [redirect, mutate]);

  return {
    signIn: () => mutate(request.signIn()),
    busy: isPending || !request.ready,
    failure: isError ? t("signIn.failed") : null,
  };
}
