import type { MemberInput, MembersQuery } from "../schemas/member";
import type { Instant } from "../time";
import type { Page } from "./common";
import type { PartnerStatus, ResetCode } from "./partner";

/** A staff account. A removed one is suspended, and has no sign-in. */
export interface Member {
  id: string;
  fullName: string;
  phone: string;
  status: PartnerStatus;
  createdAt: Instant;
}

/** The code lets the new member choose a password, on the sign-in page. */
export interface NewMember extends Member, ResetCode {}

export interface MemberCalls {
  "GET /staff/members": { query: MembersQuery; reply: Page<Member> };
  "POST /staff/members": { body: MemberInput; reply: NewMember };
  "POST /staff/members/{id}/remove": { reply: Member };
}
