import { registerRootComponent } from 'expo';
import App from './App';
import './device/backgroundCheck';
import { enableOfflineStart } from './device/offlineStart';
import { launch } from './store/launch';
import { openSession } from './store/session';

launch();
// The first screen's code is run in the two waits: while storage opens, and while it is read.
require('./utils/format');
openSession().finally(() => {
  require('./navigation/RootStack');
  require('./navigation/MainTabs');
});

registerRootComponent(App);
enableOfflineStart();
