import { CallError } from "api/request";
import type { ProblemCode } from "core/problem";
import { showToast } from "device/toast";
import { write } from "hooks/server";
import { useNav } from "hooks/useNav";

/** For each rule that may refuse a form, the field to correct. */
type Blame = Partial<Record<ProblemCode, string>>;

async function sendForm(path: string, body: unknown, blame: Blame = {}) {
  try {
    await write(path, body);
  } catch (error) {
    const refusal = error instanceof CallError ? error.body : null;
    const field = refusal && blame[refusal.code];
    if (field) refusal.fields = { [field]: refusal.message };
    throw error;
  }
}

/** Sends a form, says what was done and closes it. */
export function useSend() {
  const navigation = useNav();
  return async (path: string, body: unknown, done: string, blame?: Blame) => {
    await sendForm(path, body, blame);
    showToast(done);
    if (navigation.isFocused()) navigation.goBack();
  };
}
