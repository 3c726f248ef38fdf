import type { InferType } from "yup";
import type {
  authorizeFormSchema,
  authorizePageSchema,
  revokeSchema,
  tokenSchema,
} from "../schemas/auth";
import type { ResetCode } from "./partner";

/** There is no `expires_in`, since a token lasts for as long as it is used. */
export interface Token {
  access_token: string;
  token_type: "Bearer";
}

export interface AuthCalls {
  "GET /.well-known/oauth-authorization-server": { reply: Record<string, string | string[]> };
  "GET /auth/authorize": { query: InferType<typeof authorizePageSchema>; reply: string };
  "POST /auth/authorize": { body: InferType<typeof authorizeFormSchema>; reply: string | void };
  "POST /auth/token": { body: InferType<typeof tokenSchema>; reply: Token };
  "POST /auth/revoke": { body: InferType<typeof revokeSchema>; reply: object };
  "POST /staff/partners/{id}/reset-code": { reply: ResetCode };
}
