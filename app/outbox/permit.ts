import type { Request } from "core/api/request";
import type { Link, Result } from "./types";

export type Permit = ReturnType<typeof createPermit>;

/** Whether the outbox may send and track. All of its calls pass through here. */
export function createPermit(link: Link, onChange: () => void, onRefused: () => void) {
  let allowed = false;
  let shutOut = false;

  function set(next: { allowed: boolean; shutOut: boolean }) {
    if (next.allowed === allowed && next.shutOut === shutOut) return;
    ({ allowed, shutOut } = next);
    onChange();
  }

  return {
    /** What the app last said, even if the server has since shut the account out. */
    isAllowed: () => allowed,
    isOpen: () => allowed && !shutOut,
    canSend: () => allowed && !shutOut && link.isOnline(),
    setAllowed(value: boolean) {
      set({ allowed: value, shutOut: false });
      if (!value) onRefused();
    },
    close: () => set({ allowed: false, shutOut }),
    /** For when the server answers the account again after a 401 or 403. */
    readmit: () => set({ allowed, shutOut: false }),
    async call<Body>(call: Request<Body>): Promise<Result<Body>> {
      const result = await link.call<Body>(call);
      if (result.kind === "shut_out") {
        set({ allowed, shutOut: true });
        onRefused();
      }
      return result;
    },
  };
}
