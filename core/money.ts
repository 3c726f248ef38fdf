/** Paise as rupees with Indian grouping: 12345600 is ₹1,23,456.00. */
export function formatRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, "0");
  // Not Intl: Hermes takes it from the OS, and old phones lack the en-IN grouping.
  const rupees = digits.slice(0, -2).replace(/\B(?=(\d\d)*\d{3}$)/g, ",");
  return `${paise < 0 ? "−" : ""}₹${rupees}.${digits.slice(-2)}`;
}
