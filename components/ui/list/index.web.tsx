// FlashList reuses rows, which in a page puts them out of order for keyboards and screen readers, and it draws each new
// one in the middle of a scroll. Here rows stay in order, and React draws those ahead in the time between frames.
import './list.css';

import { memo, type ReactElement, useImperativeHandle, useMemo } from 'react';

import type { ListProps } from './props';
import { useDrawnRows } from './useDrawnRows.web';

const USUAL_ROW_HEIGHT = 72;

type RowProps<Item> = Pick<ListProps<Item>, 'renderItem' | 'extraData'> & { item: Item; index: number };

const drawRow = <Item,>({ renderItem, item, index }: RowProps<Item>): ReactElement => (
  <div className="box" data-row={index}>
    {renderItem({ item, index })}
  </div>
);
const Row = memo(drawRow) as typeof drawRow;

export function List<Item>({
  ref,
  data,
  keyExtractor,
  renderItem,
  extraData,
  ...props
}: ListProps<Item>): ReactElement {
  const keys = useMemo(() => data.map(keyExtractor), [data, keyExtractor]);
  const { frame, body, drawn, heightOf, scrollTo, scrollToRow } = useDrawnRows({
    keys,
    rowHeight: props.rowHeight ?? USUAL_ROW_HEIGHT,
    holdsPlace: !props.maintainVisibleContentPosition?.disabled,
    onEndReached: props.onEndReached,
    onScrolledTo: props.onScrolledTo,
  });

  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset }) => scrollTo(offset),
    scrollToIndex: ({ index, viewPosition }) => scrollToRow(index, viewPosition),
  }));

  const parts: ReactElement[] = [];
  let undrawn = 0;
  const leaveRoom = (): void => {
    if (undrawn > 0) parts.push(<div key={`room ${parts.length}`} style={{ height: undrawn }} />);
    undrawn = 0;
  };
  keys.forEach((key, index) => {
    if (!drawn.has(key)) return void (undrawn += heightOf(key));
    leaveRoom();
    parts.push(
      <Row key={key} item={data[index] as Item} index={index} renderItem={renderItem} extraData={extraData} />,
    );
  });

  return (
    <div className="box flex-1">
      <div ref={frame} className="list" data-testid={props.testID}>
        <div>
          <div className="box">{props.ListHeaderComponent}</div>
          <div ref={body} style={{ paddingBottom: undrawn }}>
            {parts}
          </div>
          {data.length === 0 && <div className="box">{props.ListEmptyComponent}</div>}
          <div className="box list-footer">{props.ListFooterComponent}</div>
        </div>
      </div>
    </div>
  );
}
