import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, usePalette } from "utils/theme";
import Tappable from "./Tappable";
import Text from "./Text";

export interface Column<Item> {
  title: string;
  cell(item: Item): ReactNode;
  /** Its share of the width. The usual is 1. */
  flex?: number;
}

export interface TableProps<Item> {
  columns: Column<Item>[];
  /** Makes each row a button. Its cells must then hold none. */
  onOpen?(item: Item): void;
}

export function TableHead<Item>({ columns }: TableProps<Item>) {
  return (
    <View style={[styles.row, styles.head, { borderColor: usePalette().line }]}>
      {columns.map(({ title, flex = 1 }, at) => (
        <View key={at} style={[styles.cell, { flex }]}>
          <Text quiet>{title}</Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow<Item>({ columns, onOpen, item }: TableProps<Item> & { item: Item }) {
  const Frame = onOpen ? Tappable : View;
  return (
    <Frame
      onPress={onOpen && (() => onOpen(item))}
      style={[styles.row, { borderColor: usePalette().line }]}
    >
      {columns.map(({ cell, flex = 1 }, at) => {
        const content = cell(item);
        const isWords = typeof content === "string" || typeof content === "number";
        return (
          <View key={at} style={[styles.cell, { flex }]}>
            {isWords ? <Text kind={at === 0 ? "strong" : "body"}>{content}</Text> : content}
          </View>
        );
      })}
    </Frame>
  );
}

/** For a list that is short enough to draw whole. */
export default function Table<Item>({
  items,
  keyOf,
  ...table
}: TableProps<Item> & { items: Item[]; keyOf(item: Item): string }) {
  return (
    <View>
      <TableHead {...table} />
      {items.map((item) => (
        <TableRow key={keyOf(item)} {...table} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.target,
    flexDirection: "row",
    alignItems: "center",
    gap: SIZE.gutter,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderBottomWidth: 1,
  },
  head: { minHeight: 32 },
  cell: { alignItems: "flex-start" },
});
