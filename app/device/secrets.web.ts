import type * as Native from "./secrets";

const entry = (key: string) => `secret.${key}`;

export const readSecret: typeof Native.readSecret = async (key) => localStorage.getItem(entry(key));

export const writeSecret: typeof Native.writeSecret = async (key, value) =>
  localStorage.setItem(entry(key), value);

export const eraseSecret: typeof Native.eraseSecret = async (key) =>
  localStorage.removeItem(entry(key));
