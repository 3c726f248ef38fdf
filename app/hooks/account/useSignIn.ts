import { api } from "core/api/request";
import { useSignInRequest } from "device/signIn";
import { useLanguage } from "hooks/useLanguage";
import { i18n } from "i18n";
import { useEffect, useState } from "react";
import { beginAccount } from "state/account";
import { connect } from "state/connect";
import { useSession } from "state/session";
import { saveSettings } from "state/settings";

export function useSignIn() {
  const request = useSignInRequest(useLanguage());
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  // This one call also tells the screen whether there is a signal.
  useEffect(() => {
    const link = connect(null, () => undefined);
    link.subscribe(() => useSession.setState({ online: link.isOnline() }));
    void link
      .call(api("GET /operator"))
      .then((result) =>
        result.kind === "ok" ? saveSettings({ operator: result.body }) : undefined,
      );
    return () => link.close();
  }, []);

  async function signIn() {
    setBusy(true);
    setFailure(null);
    try {
      const token = await request.signIn();
      if (token) await beginAccount(token);
    } catch {
      setFailure(i18n.t("signIn.failed"));
    } finally {
      setBusy(false);
    }
  }

  return { signIn, busy: busy || !request.ready, failure };
}
