import { useOutbox } from "hooks/useOutbox";
import { useRead } from "hooks/useRead";
import { useEffect } from "react";

export function useRegularCars() {
  const read = useRead("GET /regular-cars");
  const having = (status: string) => read.data?.items.filter((car) => car.status === status) ?? [];
  const proposed = having("proposed");

  // The server can give a distance once it has had a position.
  const lacksDistance = proposed[0]?.distanceKm === null;
  const locatedAt = useOutbox((state) => lacksDistance && state.lastSentPingAt);
  const { refetch } = read;
  useEffect(() => {
    if (locatedAt) void refetch({ cancelRefetch: false });
  }, [locatedAt, refetch]);

  return { read, proposed, accepted: having("accepted") };
}
