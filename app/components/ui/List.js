import { FlashList } from '@shopify/flash-list';
import { useRefreshControl } from './useRefreshControl';

const MARGINS = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 32 };
const MARGINS_UNDER_BUTTON = { ...MARGINS, paddingBottom: 96 };
// On by default for chat lists; here it would hide a row that arrives at the top.
const STAY_PUT = { disabled: true };
const idOf = (item) => item.id;

/** For `getItemType`, when a list mixes headings and rows. */
export const typeOfRow = (item) => item.type;

/** A FlashList with the usual margins. Rows bring their own bottom margin. */
export function List({ onRefresh, underButton, ...props }) {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={underButton ? MARGINS_UNDER_BUTTON : MARGINS}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}
