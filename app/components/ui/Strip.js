import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { View } from './View';

const MARGINS = { paddingLeft: 16, paddingRight: 6 };

function placesOf(items, widthOf) {
  let offset = MARGINS.paddingLeft;
  return items.map((item, index) => {
    const place = { index, offset, length: widthOf(item) };
    offset += place.length;
    return place;
  });
}

/**
 * A row of tiles that scrolls from edge to edge. Their widths are known, so nothing is measured
 * before the first ones show, as FlashList would.
 */
export function Strip({ items, draw, keyOf, widthOf }) {
  const places = useMemo(() => placesOf(items, widthOf), [items, widthOf]);
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => draw(item)}
        keyExtractor={keyOf}
        getItemLayout={(data, index) => places[index]}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={MARGINS}
      />
    </View>
  );
}
