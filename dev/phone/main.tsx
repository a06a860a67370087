import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createDeviceServices } from '../device/createDeviceServices';
import { deviceLog } from '../device/deviceLog';
import { openLink } from '../device/system';
import { getMapState, moveMap } from '../map/mapRegistry';
import { updateSettings } from '../settingsStore';
import { createElement } from './createElement';
import { loadFonts } from './fonts';
import { setForeground } from './lifecycle';
import { drawSystemBars, getSafeAreaInsets } from './systemBars';

const [device] = await Promise.all([createDeviceServices(), loadFonts()]);
const safeAreaInsets = getSafeAreaInsets();
drawSystemBars(safeAreaInsets);

// A launch link applies to one launch, not to the restarts after it.
window.history.replaceState(null, '', window.location.pathname);

const container = createElement('div', { id: 'app' });
document.body.prepend(container);
createRoot(container).render(
  <App
    config={{ apiBaseUrl: API_BASE_URL }}
    device={device}
    safeAreaInsets={safeAreaInsets}
  />,
);

window.phone = {
  log: deviceLog,
  updateSettings,
  openLink,
  setForeground,
  listFileNames: device.files.listFileNames,
  getMapState,
  moveMap,
};
