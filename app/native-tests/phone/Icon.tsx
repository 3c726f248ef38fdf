import { View } from "react-native";

/** What Metro makes of an SVG file is a component. */
export default function Icon() {
  return <View />;
}
