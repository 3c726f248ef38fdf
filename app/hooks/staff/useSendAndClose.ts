import { showToast } from "device/toast";
import { write } from "hooks/server";
import { useNav } from "hooks/useNav";

/** Sends a form, says what was done and closes it. */
export function useSendAndClose() {
  const navigation = useNav();
  return async (path: string, body: unknown, done: string) => {
    await write(path, body);
    showToast(done);
    if (navigation.isFocused()) navigation.goBack();
  };
}
