import { useLeaveGuard } from "hooks/useLeaveGuard";
import type { FormState } from "hooks/useForm";
import { Failure } from "./Banner";
import Button from "./Button";
import Screen, { type ScreenFrame } from "./Screen";

interface Props extends Omit<ScreenFrame, "footer" | "fixed"> {
  form: FormState;
  submitLabel: string;
}

/** A form as a sheet. Its `submit` may leave the screen; any other way out asks first. */
export default function FormScreen({ form, submitLabel, ...frame }: Props) {
  useLeaveGuard(form.dirty && !form.busy);
  return (
    <Screen
      exit="close"
      {...frame}
      footer={
        <>
          <Failure message={form.failure} />
          <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    />
  );
}
