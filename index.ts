import { registerRootComponent } from 'expo';
import { App } from './src/shell/App';
import { startBackgroundSync } from './src/shell/background/backgroundSync';

startBackgroundSync();
registerRootComponent(App);
