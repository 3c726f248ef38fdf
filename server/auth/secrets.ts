import { createHash, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export const newSecret = (): string => randomBytes(32).toString("base64url");

export const digestOf = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

// Keyboards differ in how they compose Indian letters.
export const hashPassword = (password: string) => hash(password.normalize("NFKC"));

export const passwordMatches = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize("NFKC"));
