// A browser has its own pinch zoom.
export { Fragment as Zoom } from 'react';
