import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import App from './App';

// The default on a phone. Without it, a browser paints the hidden tabs behind the open one.
enableScreens();
registerRootComponent(App);
