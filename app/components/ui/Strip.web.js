import { useState } from 'react';
import { ScrollView, View } from './View';

// Enough to overflow the page's column.
const BATCH = 3;

/** Draws more tiles as the row's end comes near, which needs none of FlatList's code. */
export function Strip({ items, draw, keyOf }) {
  const [count, setCount] = useState(BATCH);
  const drawMore = () => count < items.length && setCount(count + BATCH);
  function drawAhead({ currentTarget: { scrollLeft, clientWidth, scrollWidth } }) {
    if (scrollLeft + 3 * clientWidth > scrollWidth) drawMore();
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="pl-4 pr-1.5"
      onScroll={drawAhead}>
      {items.slice(0, count).map((item, index) => (
        // The keyboard reaches a tile that is partly in view without any scrolling.
        <View
          key={keyOf(item)}
          className="flex-row"
          onFocus={index === count - 1 ? drawMore : undefined}>
          {draw(item)}
        </View>
      ))}
    </ScrollView>
  );
}
