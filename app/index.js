import { registerRootComponent } from 'expo';
import App from './App';
import { enableOfflineStart } from './device/offlineStart';

registerRootComponent(App);
enableOfflineStart();
