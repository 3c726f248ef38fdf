import { showToast } from "device/toast";
import { useNav } from "hooks/useNav";

/** Waits for a form's write, says what was done and closes the form. */
export function useSendAndClose() {
  const navigation = useNav();
  return async (sending: Promise<unknown>, done: string) => {
    await sending;
    showToast(done);
    if (navigation.isFocused()) navigation.goBack();
  };
}
