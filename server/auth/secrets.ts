import { createHash, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { withoutUnseen } from "core/typed/unseen";

export const newSecret = (): string => randomBytes(32).toString("base64url");

export const digestOf = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

// Keyboards differ in how they compose Indian letters.
const composed = (password: string) => password.normalize("NFKC");

export const hashPassword = (password: string) => hash(composed(withoutUnseen(password)));

export async function passwordMatches(passwordHash: string, password: string): Promise<boolean> {
  // A stored hash may be older than the rule that unseen characters do not count.
  for (const spelling of new Set([withoutUnseen(password), password])) {
    if (await verify(passwordHash, composed(spelling))) return true;
  }
  return false;
}
