/** Direction marks, zero-width spaces, soft hyphens, fillers and variation selectors. */
const UNSEEN = /(?:[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|[\ufe00-\ufe0f]|\u034f)+/gu;
/** Joiners shape Indian and Urdu letters, and with U+FE0F they build emoji. */
const SHAPING = /^(\ufe0f\u200d?|[\u200c\u200d])/;
const SHAPED = /[\u0600-\u0dff\u2190-\u2bff\udc00-\udfff]/;

/** Drops the invisible characters that pasting brings. Those that change how text looks stay. */
export const withoutUnseen = (text: string): string =>
  text.replace(UNSEEN, (run, at: number) =>
    SHAPED.test(text.charAt(at - 1)) ? (SHAPING.exec(run)?.[0] ?? "") : "",
  );
