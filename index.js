import { registerRootComponent } from 'expo';
import App from './App';
// The system runs this task with no screen too, so it is defined before anything is drawn.
import './src/services/recorder/locationTask';

registerRootComponent(App);
