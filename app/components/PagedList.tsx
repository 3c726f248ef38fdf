import type { Pages } from "hooks/usePages";
import { useWide } from "hooks/useWide";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useOnline } from "state/session";
import { SIZE } from "utils/theme";
import { Failure } from "./Banner";
import List from "./List";
import ReadState, { Loading } from "./ReadState";
import { TableHead, type TableProps, TableRow } from "./Table";

/** With `columns`, a wide window gets table rows in place of what `render` draws. */
interface Props<Item> extends Partial<TableProps<Item>> {
  pages: Pages<Item>;
  keyOf(item: Item): string;
  render(item: Item): ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, and shows while it loads too. */
  header?: ReactNode;
}

const Gap = () => <View style={styles.gap} />;

/** A list that reads its next page from the server as it is scrolled. It goes in a `fixed` screen. */
export default function PagedList<Item>(props: Props<Item>) {
  const { pages, keyOf, render, empty, header, columns, onOpen } = props;
  const wide = useWide();
  const table = wide && columns && { columns, onOpen };
  const { read, items } = pages;
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const failure = items && online ? read.error?.message : null;

  function refresh() {
    setPulled(true);
    void read.refetch().finally(() => setPulled(false));
  }

  const list = {
    data: items,
    keyExtractor: keyOf,
    renderItem: ({ item }: { item: Item }) =>
      table ? <TableRow {...table} item={item} /> : render(item),
    ItemSeparatorComponent: table ? undefined : Gap,
    ListHeaderComponent: (
      <>
        <View style={header || failure ? styles.header : undefined}>
          {header}
          <Failure message={failure} />
        </View>
        {table && Boolean(items?.length) && <TableHead {...table} />}
      </>
    ),
    ListEmptyComponent: items ? empty : <ReadState read={read} />,
    ListFooterComponent: read.isFetchingNextPage ? <Loading /> : null,
    onEndReached: () => read.hasNextPage && !read.isFetchingNextPage && void read.fetchNextPage(),
    onEndReachedThreshold: 2,
    refreshing: pulled,
    onRefresh: refresh,
    keyboardShouldPersistTaps: "handled" as const,
    tabIndex: 0 as const,
    contentContainerStyle: styles.list,
  };
  // FlashList reuses its rows out of order, which the Tab key at a desk would follow.
  return wide ? <FlatList {...list} initialNumToRender={20} /> : <List {...list} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  header: { gap: 12, marginBottom: 12 },
  gap: { height: 8 },
});
