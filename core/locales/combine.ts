type Namespaces = Record<string, object>;

type AllOf<Parts> = Parts extends [infer First, ...infer Rest] ? First & AllOf<Rest> : unknown;

/** Each feature's file adds its own keys to i18next's namespaces. */
export function combine<Parts extends Namespaces[]>(...parts: Parts): AllOf<Parts> {
  const all: Namespaces = {};
  for (const [namespace, keys] of parts.flatMap((part) => Object.entries(part))) {
    all[namespace] = { ...all[namespace], ...keys };
  }
  return all as AllOf<Parts>;
}
