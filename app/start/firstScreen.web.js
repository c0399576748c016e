import { flushSync } from 'react-dom';
import '../components/ui/holdOffTaps';
import { Shell } from '../Shell';
import { launch } from './launch';

export async function drawFirstScreen(root) {
  await launch();
  flushSync(() => root.render(<Shell />));
}
