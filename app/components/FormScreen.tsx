import { ShownErrors, useFirstError } from "hooks/useFirstError";
import type { FormState } from "hooks/useForm";
import { useLeaveGuard } from "hooks/useLeaveGuard";
import { StyleSheet, View } from "react-native";
import { Failure } from "./Banner";
import Button from "./Button";
import Screen, { type ScreenFrame } from "./Screen";

interface Props extends Omit<ScreenFrame, "footer" | "fixed"> {
  form: FormState;
  submitLabel: string;
}

/** A form as a sheet. Its `submit` may leave the screen; any other way out asks first. */
export default function FormScreen({ form, submitLabel, children, ...frame }: Props) {
  useLeaveGuard(form.dirty && !form.busy);
  const { errors, page, fields } = useFirstError(form.refusals);
  return (
    <Screen
      exit="close"
      {...frame}
      scrollRef={page}
      footer={
        <>
          <Failure message={form.failure} />
          <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <View ref={fields} collapsable={false} style={styles.fields}>
        <ShownErrors value={errors}>{children}</ShownErrors>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { flexGrow: 1, gap: 12 } });
