// A browser keeps sideways swipes for its own history.
export const Swipe = ({ children }) => children;
