import { useEffect, useRef, useState } from 'react';

/** Scrolls a list to a row once, when the row whose id was passed to `reveal` turns up. */
export function useRevealAdded(rows) {
  const listRef = useRef(null);
  const revealed = useRef(null);
  const [addedId, reveal] = useState(null);
  useEffect(() => {
    const index = revealed.current === addedId ? -1 : rows.findIndex(({ id }) => id === addedId);
    if (index < 0) return;
    revealed.current = addedId;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.6, animated: true });
  }, [rows, addedId]);
  return { listRef, addedId, reveal };
}
