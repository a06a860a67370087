import { BackHandler } from 'react-native';
import { installNetworkConditions } from '../device/network';

installNetworkConditions();

// The preview has no back button, like an iPhone, where this subscription is also inert.
BackHandler.addEventListener = () => ({ remove() {} });

// Socket.IO reads the global `WebSocket` when it is imported, so the app loads afterwards.
import('./main');
