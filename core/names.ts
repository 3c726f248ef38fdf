const TITLE = /^(mr|mrs|ms|miss|dr|prof|adv|capt|col|shri|sri|smt|md|mohd|श्री|श्रीमती|सुश्री|डॉ)\.?$/i;
// One letter, or an English one spelt out in Hindi, such as एस.
const INITIAL = /^(\p{L}\p{M}*\.?|[एआ]\p{L}\.)$/u;

/** All of a customer's name that a partner is sent. "Dr. K. Asha Rao" gives "Asha". */
export function firstName(fullName: string): string {
  const words = fullName.match(/[^\s.,;/()]+\.?/g) ?? [];
  const first = words.find((word) => !TITLE.test(word) && !INITIAL.test(word)) ?? words[0] ?? "";
  return first.replace(".", "");
}
