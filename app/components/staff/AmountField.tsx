import Field from "components/Field";
import type { ComponentProps } from "react";
import { echoRupees } from "utils/typed";

export default function AmountField(props: ComponentProps<typeof Field> & { value: string }) {
  return <Field inputMode="decimal" {...props} hint={echoRupees(props.value) ?? props.hint} />;
}
