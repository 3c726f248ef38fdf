import Choices from "components/Choices";
import { FieldError } from "components/Field";
import SearchField from "components/staff/SearchField";
import type { Picked } from "hooks/staff/subscriptions/useSubscriptionForm";

const OPTIONS_SHOWN = 6;

export interface PickProps {
  chosen: Picked | null;
  onChoose(chosen: Picked | null): void;
  error?: string;
}

interface Props extends PickProps {
  label: string;
  /** The word for choosing none. */
  none: string;
  /** What the search has found. */
  found: Picked[];
  onSearch(text: string): void;
}

/** One of a long list: a search, and the first few that it finds. */
export default function PickField({
  label,
  none,
  found,
  chosen,
  onChoose,
  onSearch,
  error,
}: Props) {
  const shown = found.slice(0, OPTIONS_SHOWN);
  if (chosen && !shown.some(({ id }) => id === chosen.id)) shown.unshift(chosen);
  return (
    <>
      <SearchField label={label} onSearch={onSearch} />
      <Choices<string | null>
        label={label}
        options={[
          { value: null, label: none },
          ...shown.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        chosen={chosen?.id ?? null}
        onChoose={(value) => onChoose(shown.find(({ id }) => id === value) ?? null)}
      />
      <FieldError error={error} />
    </>
  );
}
