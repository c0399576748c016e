import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import '../components/ui/holdOffTaps';
import { Shell } from '../Shell';
import { launch } from './launch';

const launching = launch();
// Not registerRootComponent, which loads the style engine of React Native Web. Home needs none.
const root = createRoot(document.getElementById('root'));
launching.then(() => flushSync(() => root.render(<Shell />)));
