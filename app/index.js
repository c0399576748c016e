import { registerRootComponent } from 'expo';
import App from './App';
import './device/backgroundCheck';
import { enableOfflineStart } from './device/offlineStart';
import { launch } from './store/launch';

launch();
// Storage and fonts take a while to answer, which is time enough to prepare the first screen.
require('./navigation/RootStack');
require('./navigation/MainTabs');
require('./utils/format');

registerRootComponent(App);
enableOfflineStart();
