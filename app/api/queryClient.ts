import { QueryClient } from "@tanstack/react-query";

// Left to itself, react-query holds an offline write and sends it later, which would queue Accept.
const atOnce = { networkMode: "always", retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: { queries: atOnce, mutations: atOnce },
});
