import Field from "components/Field";
import { echoRupees } from "hooks/staff/typed";
import type { ComponentProps } from "react";

export default function AmountField(props: ComponentProps<typeof Field> & { value: string }) {
  return <Field inputMode="decimal" {...props} hint={echoRupees(props.value) ?? props.hint} />;
}
