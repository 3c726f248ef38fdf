import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, type RefObject, use, useEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

type Layouts = Pick<FlashListRef<unknown>, "getLayout">;

const OwningList = createContext<RefObject<Layouts | null> | null>(null);

/** A row's size can be reported just after the list has lost that row, and FlashList then throws. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = use(OwningList);
  return (
    <View {...props} onLayout={(event) => list?.current?.getLayout(index) && onLayout?.(event)} />
  );
}

interface Props<Item> extends FlashListProps<Item> {
  /** Names what leads the list. When that changes, the list goes back to its top. */
  leader?: string;
}

/** Draws only the rows that are in sight. */
export default function List<Item>({ leader, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (leader) list.current?.scrollToTop({ animated: false });
  }, [leader]);
  return (
    <OwningList value={list}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        // New rows belong at the top, in sight.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </OwningList>
  );
}
