const TITLE = /^(mr|mrs|ms|miss|dr|prof|shri|smt|श्री|श्रीमती|सुश्री|डॉ)\.?$/i;
const INITIALS = /^(\p{L}\.)*\p{Lu}\.?$/u;

/** All of a customer's name that a partner is sent. "Dr. K. Asha Rao" gives "Asha". */
export function firstName(fullName: string): string {
  const words = fullName.split(/\s+|(?<=\.)(?=\p{L}{2})/u);
  return words.find((word) => !TITLE.test(word) && !INITIALS.test(word)) ?? words[0] ?? "";
}
