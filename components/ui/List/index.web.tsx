import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import '../web.css';
import { TOP_GUTTER, useGutters } from './layout';
import type { ListProps } from './types';
import { useHandle } from './useHandle';
import { createRecycler, putInOrder } from './web/recycler';
import { Row } from './web/Row';
import { useHeight } from './web/useHeight';
import { useHeldRow } from './web/useHeldRow';
import { useJumps } from './web/useJumps';
import { useProgress } from './web/useProgress';
import { rowsInView, useRows } from './web/useRows';

/** In a browser, Legend List moves and lays out each row anew, and is three times the script. */
export function List<Item>({ ref, ...props }: ListProps<Item>) {
  // The virtualizer is one object that changes, which the compiler would take for a constant.
  'use no memo';
  const { data, keyExtractor, renderItem, fromEnd } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const moved = useRef(() => {});
  const opened = useRef(false);
  const [header, headerHeight] = useHeight();
  const [target, setTarget] = useState(props.opening);
  const [{ range, seat }] = useState(createRecycler);
  const rows = useRows(props, { scroller, headerHeight, targetTop: target?.offset, range, moved });

  function scrollToRow(key: string, offset: number) {
    const index = data.findIndex((item) => keyExtractor(item) === key);
    if (index >= 0) setTarget({ index, offset });
  }
  const chooseHeld = useHeldRow(props, scrollToRow);
  const reportProgress = useProgress(props);
  const place = target ?? (fromEnd ? 'end' : 'start');
  const releaseIfMoved = useJumps(rows, headerHeight === undefined ? undefined : place, () => {
    if (!opened.current) props.onRest?.();
    opened.current = true;
    moved.current();
  });

  useHandle(ref, () => ({
    rowsInView: () => rowsInView(rows),
    isScrolled: () => Boolean(rows.scrollOffset),
    scrollToRow,
    scrollTo: ({ y }) => rows.scrollToOffset(y),
    scrollToEnd: () => rows.scrollToEnd(),
    hold: (key) => chooseHeld(rowsInView(rows), key),
  }));

  const drawn = rows.getVirtualItems();
  useLayoutEffect(() => {
    moved.current = () => {
      const shown = rowsInView(rows);
      chooseHeld(shown);
      releaseIfMoved(shown);
      if (opened.current) reportProgress(rows, shown);
    };
    // Moving an element lays it out anew, so that waits for a rest unless the Tab key is in use.
    if (!rows.isScrolling || document.activeElement?.matches('.list :focus-visible'))
      putInOrder(drawn.flatMap(({ key }) => rows.elementsCache.get(key) ?? []));
  });
  useEffect(() => moved.current(), [data]);

  return (
    <div className="box flex-1">
      <div
        ref={scroller}
        // An empty list has nothing else by which a keyboard could scroll it.
        tabIndex={data.length === 0 ? 0 : undefined}
        className="box list"
        style={useGutters(props)}
      >
        <div className={`box ${fromEnd ? 'mt-auto' : ''}`}>
          <div ref={header} className="box list-row" style={{ paddingTop: TOP_GUTTER }}>
            {props.ListHeaderComponent}
          </div>
          <div ref={rows.containerRef} style={{ minHeight: headerHeight }}>
            {seat(drawn).map(
              (row, slot) =>
                row && (
                  <Row
                    key={slot}
                    rowKey={row.key}
                    index={row.index}
                    item={data[row.index] as Item}
                    renderItem={renderItem}
                    register={rows.measureElement}
                  />
                ),
            )}
          </div>
        </div>
        {data.length === 0 && props.ListEmptyComponent}
        {props.ListFooterComponent}
      </div>
    </div>
  );
}
