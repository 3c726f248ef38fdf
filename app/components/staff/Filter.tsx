import Choices from "components/Choices";
import { useWindowDimensions } from "react-native";
import { SIZE } from "utils/theme";

interface Props<Value> {
  label: string;
  /** The word for no filter, which is null. */
  all: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  chosen: NoInfer<Value> | null;
  onChoose(value: NoInfer<Value> | null): void;
  /** Keeps to one line on a phone, where several filters would leave no room for the list. */
  strip?: boolean;
}

export default function Filter<Value extends string>({
  all,
  values,
  labelOf,
  strip,
  ...choices
}: Props<Value>) {
  // A mouse cannot swipe a strip, and a wide window has the room to wrap.
  const narrow = useWindowDimensions().width < SIZE.page;
  const options = values.map((value) => ({ value, label: labelOf(value) }));
  return (
    <Choices<Value | null>
      {...choices}
      strip={strip && narrow}
      options={[{ value: null, label: all }, ...options]}
    />
  );
}
