import { BackHandler, InteractionManager } from 'react-native';
import { installNetworkConditions } from '../device/network';
import { getSettings } from '../settingsStore';
import { installFontScale } from './fontScale';

installNetworkConditions();
installFontScale(getSettings().textSizePercent / 100);

// With a deadline, lists render further rows from a timer, as on a phone. Otherwise React Native
// for Web waits for `requestIdleCallback`, which Chromium can withhold for as long as scrolling lasts.
InteractionManager.setDeadline(16);

// The preview has no back button, like an iPhone, where this subscription is also inert.
BackHandler.addEventListener = () => ({ remove() {} });

// Socket.IO reads the global `WebSocket` when it is imported, so the app loads afterwards.
import('./main');
