import NetInfo from "@react-native-community/netinfo";

// By default the library asks a Google host whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A change is only a hint to try the server. Returns a function that stops listening. */
export const onNetworkChange = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(() => listener());
