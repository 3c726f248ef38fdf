import type { Subscription } from "core/api/subscription";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { formatPlate } from "core/plate";
import { subscriptionForm, type SubscriptionInput } from "core/schemas/subscription";
import type { LocalDate } from "core/time";
import { typeDate } from "core/typed/date";
import { useForm } from "hooks/useForm";
import { useState } from "react";
import { typePin, withRecentYear } from "utils/typed";

/** A site or a partner, as a form holds it. */
export interface Picked {
  id: string;
  name: string;
}

const picked = (id?: string | null, name?: string | null): Picked | null =>
  id ? { id, name: name ?? "" } : null;

/** The form's text for a subscription, or for a new one from `today`. */
export const typedSubscription = (today: LocalDate, from?: Subscription) => ({
  customerName: from?.customerName ?? "",
  customerPhone: from ? formatPhone(from.customerPhone) : "",
  carMake: from?.carMake ?? "",
  carModel: from?.carModel ?? "",
  carColour: from?.carColour ?? "",
  plate: formatPlate(from?.plate ?? ""),
  bay: from?.bay ?? "",
  siteId: picked(from?.siteId, from?.siteName),
  address: from?.address ?? "",
  pin: from ? typePin(from) : "",
  packageId: from?.packageId ?? "",
  weekdays: from?.weekdays ?? [1, 2, 3, 4, 5, 6],
  window: from ? `${from.windowStart} - ${from.windowEnd}` : "",
  startDate: typeDate(from?.startDate ?? today),
  endDate: typeDate(from?.endDate ?? ""),
  payoutAmountPaise: from ? formatRupees(from.payoutAmountPaise) : "",
  notes: from?.notes ?? "",
  partnerId: picked(from?.partnerId, from?.partnerName),
  wholeCar: true,
});

type Typed = ReturnType<typeof typedSubscription>;

export function useSubscriptionForm(
  id: string,
  typed: Typed,
  submit: (input: SubscriptionInput, values: Typed) => Promise<unknown>,
) {
  const [initial] = useState(typed);
  const form: ReturnType<typeof useForm<Typed, unknown>> = useForm({
    schema: subscriptionForm,
    initial,
    toInput: ({ wholeCar, siteId, partnerId, address, pin, ...fields }) => ({
      ...fields,
      ...(siteId ? { siteId: siteId.id } : { address, pin }),
      id,
      partnerId: partnerId?.id,
      packageId: fields.packageId || undefined,
      startDate: withRecentYear(fields.startDate),
      endDate: withRecentYear(fields.endDate),
    }),
    submit: ({ pin, window, ...details }) => submit({ ...details, ...pin, ...window }, form.values),
  });
  return form;
}

export type SubscriptionForm = ReturnType<typeof useSubscriptionForm>;
