// A browser keeps the page clear of notches and bars by itself.
const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

export const useSafeAreaInsets = () => NONE;
