/**
 * Replaces the compiled side of each native library, so that the libraries'
 * own JavaScript runs. The state is a first launch with no .env and no Firebase file.
 */
import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

function createModule(members = {}) {
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
    ...members,
  };
}

function createNitroProxy() {
  const hybridObjects = {
    CameraFactory: {
      createDeviceFactory: async () => ({
        cameraDevices: [],
        addOnCameraDevicesChangedListener: jest.fn(),
      }),
    },
  };
  return {
    version: require('react-native-nitro-modules/package.json').version,
    box: jest.fn(),
    createHybridObject: name => hybridObjects[name] ?? {},
  };
}

Object.assign(NativeModules, {
  ImageResizer: createModule(),
  NativeRNFBTurboApp: createModule({
    getConstants: () => ({ NATIVE_FIREBASE_APPS: [] }),
  }),
  NitroModules: createModule({
    install() {
      global.NitroModulesProxy = createNitroProxy();
    },
  }),
  NotifeeApiModule: createModule({
    cancelAllNotifications: async () => {},
    getInitialNotification: async () => null,
  }),
  ReactNativeBlobUtil: createModule({
    getConstants: () => ({ CacheDir: '/Caches', DocumentDir: '/Documents' }),
    exists: (_path, callback) => callback(false, false),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
  }),
  RNAsyncStorage: createModule({
    getValues: async () => [],
    removeValues: async () => {},
    setValues: async () => {},
  }),
  RNCConfigModule: createModule({ getConfig: () => ({ config: {} }) }),
  RNCNetInfo: createModule({
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'none', isConnected: false }),
  }),
  RNFusedLocation: createModule(),
  RNGoogleSignin: createModule(),
  RNKeychainManager: createModule({
    resetGenericPasswordForOptions: async () => true,
  }),
  RNPermissions: createModule(),
  RNShare: createModule(),
});
