import './holdOffTaps';

// Swipes are for phones, so a browser need not load the gesture library.
export { Fragment as GestureRoot } from 'react';
