import { FlashList } from "@shopify/flash-list";
import type { Pages } from "hooks/usePages";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useOnline } from "state/session";
import { SIZE } from "utils/theme";
import { Failure } from "./Banner";
import ReadState, { Loading } from "./ReadState";

interface Props<Item> {
  pages: Pages<Item>;
  keyOf(item: Item): string;
  render(item: Item): ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, and shows while it loads too. */
  header?: ReactNode;
}

const Gap = () => <View style={styles.gap} />;

/** A list that reads its next page from the server as it is scrolled. It goes in a `fixed` screen. */
export default function PagedList<Item>({ pages, keyOf, render, empty, header }: Props<Item>) {
  const { read, items } = pages;
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const failure = items && online ? read.error?.message : null;

  function refresh() {
    setPulled(true);
    void read.refetch().finally(() => setPulled(false));
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => render(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={header || failure ? styles.header : undefined}>
          {header}
          <Failure message={failure} />
        </View>
      }
      ListEmptyComponent={items ? empty : <ReadState read={read} />}
      ListFooterComponent={read.isFetchingNextPage ? <Loading /> : null}
      onEndReached={() => read.hasNextPage && !read.isFetchingNextPage && void read.fetchNextPage()}
      onEndReachedThreshold={2}
      refreshing={pulled}
      onRefresh={refresh}
      // New rows belong at the top, in sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  header: { gap: 12, marginBottom: 12 },
  gap: { height: 8 },
});
