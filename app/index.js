import { registerRootComponent } from 'expo';
import App from './App';
import './device/backgroundCheck';
import { enableOfflineStart } from './device/offlineStart';

registerRootComponent(App);
enableOfflineStart();
