/** One line of the parts that are there: "B2-14 · White Swift". */
export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");
