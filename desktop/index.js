import { registerRootComponent } from 'expo';
import DesktopApp from './DesktopApp';

registerRootComponent(DesktopApp);
navigator.serviceWorker?.register('/service-worker.js');
