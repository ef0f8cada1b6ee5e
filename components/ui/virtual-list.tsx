import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

interface CellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
}

/** FlashList throws when a layout event arrives after the data has shrunk to below its `index`. */
function Cell({ index, onLayout, ...props }: CellProps): ReactElement {
  const listContext = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...props} onLayout={reportLayout} />;
}

/** A recycling list, for rows whose number has no small bound. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // Otherwise a new first row is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
