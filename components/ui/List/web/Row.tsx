import { memo, useLayoutEffect, useRef } from 'react';
import type { ListProps } from '../types';

interface Props<Item> extends Pick<ListProps<Item>, 'renderItem'> {
  rowKey: string;
  index: number;
  item: Item;
  register: (element: HTMLDivElement | null) => void;
}

function RecycledRow<Item>({ rowKey, index, item, renderItem, register }: Props<Item>) {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => register(element.current), [register, rowKey]);
  return (
    <div ref={element} data-index={index} className="box list-row">
      {renderItem({ item })}
    </div>
  );
}

export const Row = memo(RecycledRow) as typeof RecycledRow;
