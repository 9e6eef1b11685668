// First, for what it installs: an import with names runs only once one of them is used.
import 'expo';
import { registerRootComponent } from 'expo';
import { onUncaughtError } from './src/device/app/uncaught';
import { log } from './src/features/log/log';
import { App } from './src/shell/App';
import { startBackgroundSync } from './src/shell/background/backgroundSync';
import { session } from './src/features/account/session';

onUncaughtError((error) => void log.failure('the app', error));
startBackgroundSync();
// The database opens while React draws the frame around it.
void session.open();
registerRootComponent(App);
