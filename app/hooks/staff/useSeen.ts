import { CallError } from "api/request";
import { useState } from "react";

/**
 * Gives a form's write the value that was on screen when staff `began` to decide. Once the server
 * has said that it changed, and they have looked again, the write gets the newest value.
 */
export function useSeen<Value>(shown: Value, began = true) {
  const [seen, setSeen] = useState(shown);
  const [warned, setWarned] = useState(false);
  if (!began && seen !== shown) setSeen(shown);
  return async <Reply>(send: (seen: Value) => Promise<Reply>): Promise<Reply> => {
    try {
      return await send(warned ? shown : seen);
    } catch (error) {
      if (error instanceof CallError && error.body?.code === "changed_meanwhile") setWarned(true);
      throw error;
    }
  };
}
