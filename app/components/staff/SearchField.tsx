import Field from "components/Field";
import { LIMITS } from "core/limits";
import { useEffect, useState } from "react";

const PAUSE_MS = 250;

interface Props {
  label: string;
  /** Called at each pause in the typing. It must keep its identity, as a state's setter does. */
  onSearch(text: string): void;
}

export default function SearchField({ label, onSearch }: Props) {
  const [text, setText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <Field
      label={label}
      value={text}
      onChangeText={setText}
      maxLength={LIMITS.searchChars}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
