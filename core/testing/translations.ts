/** Every text in a tree of translations, as pairs of dotted key and text. */
export const textsOf = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join(" ");

/** What keeps a translation from being in step with the English, one line for each fault. */
export function translationFaults(english, translated) {
  const [originals, translations] = [new Map(textsOf(english)), new Map(textsOf(translated))];
  return [...new Set([...originals.keys(), ...translations.keys()])].flatMap((key) => {
    if (!originals.has(key)) return `${key} is not in the English`;
    if (!translations.get(key)?.trim()) return `${key} is not translated`;
    const [wanted, found] = [originals.get(key), translations.get(key)].map(placeholdersOf);
    return wanted === found ? [] : `${key} has "${found}" in place of "${wanted}"`;
  });
}
