import { useWindowDimensions } from "react-native";
import { SIZE } from "utils/theme";

/** Whether there is room for a table, as on a laptop. */
export const useWide = (): boolean => useWindowDimensions().width >= SIZE.wideFrom;
