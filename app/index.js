import { registerRootComponent } from 'expo';
import App from './App';
import './device/backgroundCheck';
import { launch } from './start/launch';

launch();
registerRootComponent(App);
