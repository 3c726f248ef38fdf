export type ErasureBlocker = "subscriptions" | "bookings" | "pay";

/** What erasing a customer would take in. The name and phone are blank once it is done. */
export interface Erasure {
  customerName: string;
  customerPhone: string;
  plates: string[];
  subscriptions: number;
  bookings: number;
  waitingFor: ErasureBlocker[];
}

/** A customer is a phone number. `id` is that of any of their subscriptions or bookings. */
export interface CustomerCalls {
  "GET /staff/customers/{id}": { reply: Erasure };
  "POST /staff/customers/{id}/erase": { reply: Erasure };
}
