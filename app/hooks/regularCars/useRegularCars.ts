import { useRead } from "hooks/useRead";

export function useRegularCars() {
  const read = useRead("GET /regular-cars");
  const having = (status: string) => read.data?.items.filter((car) => car.status === status) ?? [];
  return { read, proposed: having("proposed"), accepted: having("accepted") };
}
