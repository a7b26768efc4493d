import { registerRootComponent } from 'expo';

import App from './App';
import { loadNotifier } from './src/services/platform/notifier';

loadNotifier()?.acceptBackgroundEvents();
registerRootComponent(App);
