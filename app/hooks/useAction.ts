import { useMutation } from "@tanstack/react-query";

/** Gives a button its busy and failed states: `mutate`, `isPending` and `error`. */
export const useAction = <Input = void, Output = unknown>(run: (input: Input) => Promise<Output>) =>
  useMutation({ mutationFn: run });
