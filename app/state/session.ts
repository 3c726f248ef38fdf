import { request } from "api/request";
import type { Partner } from "core/api/partner";
import type { Request } from "core/api/request";
import type { Link, Outbox } from "outbox/types";
import { create } from "zustand";

export interface Account {
  token: string;
  partner: Partner;
  link: Link;
  /** Staff queue nothing, so they have none, and can work in several tabs. */
  outbox: Outbox | null;
  close(): Promise<void>;
}

/** An approved partner's. */
export type WorkingAccount = Account & { outbox: Outbox };

export const isWorking = (account: Account | null): account is WorkingAccount =>
  Boolean(account?.outbox) && account?.partner.status === "approved";

interface Session {
  /** Why no screen can be shown yet, if so. */
  obstacle: "starting" | "other_tab" | "newer_format" | "storage" | null;
  account: Account | null;
  online: boolean;
  /** Whether the address now leads to a server other than the one that the account is on. */
  otherServer: boolean;
  /** Why the last account was signed out, if it did not ask to be. */
  signedOutBecause: "expired" | "deleted" | null;
}

export const useSession = create<Session>(() => ({
  obstacle: "starting",
  account: null,
  online: true,
  otherServer: false,
  signedOutBecause: null,
}));

export const useOnline = () => useSession((session) => session.online);

export const usePartner = () => useSession((session) => session.account?.partner ?? null);

export function signedIn(): Account {
  const { account } = useSession.getState();
  if (!account) throw new Error("No account is signed in");
  return account;
}

export function outbox(): Outbox {
  const { outbox } = signedIn();
  if (!outbox) throw new Error("Staff accounts have no outbox");
  return outbox;
}

/** Hears each change of the session and of its outbox. Returns a function that stops listening. */
export function followOutbox(listener: () => void): () => void {
  const follow = () => useSession.getState().account?.outbox?.subscribe(() => listener());
  let leaveOutbox = follow();
  const leaveSession = useSession.subscribe(() => {
    leaveOutbox?.();
    leaveOutbox = follow();
    listener();
  });
  return () => {
    leaveSession();
    leaveOutbox?.();
  };
}

/** Calls the server as the signed-in account. Rejects with a message that is ready to show. */
export const call = async <Body>(details: Request<Body>): Promise<Body> =>
  request(signedIn().link, details);

/** The server's time, as well as the phone knows it. */
export function serverNow(): number {
  const { account } = useSession.getState();
  return account?.outbox?.now() ?? Date.now() + (account?.link.lastReply()?.offsetMs ?? 0);
}

export type AccountState = "stranger" | "applicant" | "awaiting" | "blocked" | "partner" | "staff";

function accountStateOf(partner: Partner | undefined): AccountState {
  if (!partner) return "stranger";
  if (partner.status === "pending") return partner.appliedAt ? "awaiting" : "applicant";
  return partner.status === "approved" ? partner.role : "blocked";
}

export const useAccountState = () =>
  useSession((session) => accountStateOf(session.account?.partner));
