import type { ComponentProps } from "react";
import { ScrollView } from "react-native";
import { usePalette } from "utils/theme";
import Hero from "./Hero";

/** A whole-screen message for when the navigator itself cannot be shown. */
export default function Interruption(hero: ComponentProps<typeof Hero>) {
  const { ground } = usePalette();
  return (
    <ScrollView
      style={{ backgroundColor: ground }}
      contentContainerStyle={{ flexGrow: 1, padding: 24 }}
    >
      <Hero tone="warn" {...hero} />
    </ScrollView>
  );
}
