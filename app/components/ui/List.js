import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { afterPaint } from '../../utils/afterPaint';
import { useRefreshControl } from './useRefreshControl';

const MARGINS = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 32 };
const MARGINS_UNDER_BUTTON = { ...MARGINS, paddingBottom: 96 };
// On by default for chat lists; here it would hide a row that arrives at the top.
const STAY_PUT = { disabled: true };
// Each batch of rows costs a layout, so a screenful is drawn in one or two.
const BATCHES = { initialDrawBatchSize: 12 };
const DRAWN_AHEAD = 250;
const idOf = (item) => item.id;

/** For `getItemType`, when a list mixes headings and rows. */
export const typeOfRow = (item) => item.type;

/** A FlashList with the usual margins. Rows bring their own bottom margin. */
export function List({ onRefresh, underButton, ...props }) {
  // Rows beyond the screen wait until the ones on it have been painted.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      drawDistance={drawDistance}
      onLoad={() => afterPaint(() => setDrawDistance(DRAWN_AHEAD))}
      overrideProps={BATCHES}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={underButton ? MARGINS_UNDER_BUTTON : MARGINS}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}
