import './services/site/loadSiteName';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { defineBackgroundTask } from './backgroundTask';

defineBackgroundTask();
registerRootComponent(App);
