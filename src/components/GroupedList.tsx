import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { ListGroupItem } from './ListGroup';
import { KEYBOARD_SCROLL_PROPS, LIST_WINDOW_PROPS, useContentStyle } from './ScreenScrollView';

interface GroupedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<Item>>;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  hasDock?: boolean;
}

/** A virtualized `ListGroup` that fills a screen. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderRow,
  hasDock = false,
  contentContainerStyle,
  ...listProps
}: GroupedListProps<Item>) {
  const contentStyle = useContentStyle(hasDock);
  return (
    <FlatList
      {...KEYBOARD_SCROLL_PROPS}
      {...LIST_WINDOW_PROPS}
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
