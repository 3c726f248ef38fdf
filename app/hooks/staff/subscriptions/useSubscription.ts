import { useRead } from "hooks/useRead";

export const useSubscription = (id: string) =>
  useRead("GET /staff/subscriptions/{id}", { params: { id } });
