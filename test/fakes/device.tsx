import { View } from 'react-native';
import { createFakeStorage } from './storage';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listeners,
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeNetwork() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    setOnline: (value: boolean) => {
      isOnline = value;
      emitter.emit(value);
    },
    subscribe: (listener: (value: boolean) => void) => {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
  };
}

/** Each fake view renders a `View` with its props, so that a test can read them and fire events. */
function createFakeView(testID: string) {
  return ({ ref: _ref, ...props }) => <View testID={testID} {...props} />;
}

/** Inert device services. A test replaces the ones that it exercises. */
export function createFakeDevice(overrides = {}) {
  return {
    camera: {
      View: createFakeView('camera'),
      listFacings: jest.fn(async () => ['back', 'front']),
    },
    compression: {
      resizePhoto: jest.fn(async uri => uri),
      compressVideo: jest.fn(async uri => uri),
    },
    crashReporting: { recordError: jest.fn() },
    files: {
      persist: jest.fn(async () => {}),
      getUri: fileName => `file:///documents/${fileName}`,
      listFileNames: jest.fn(async () => []),
      getSizeBytes: jest.fn(async () => 1),
      remove: jest.fn(async () => {}),
      upload: jest.fn(),
    },
    links: { ...createEmitter(), getInitialUrl: jest.fn(async () => null) },
    localNotifications: {
      display: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
    },
    location: { watchPosition: jest.fn(() => () => {}) },
    map: {
      isConfigured: true,
      View: createFakeView('map'),
      Marker: createFakeView('marker'),
    },
    network: createFakeNetwork(),
    permissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    secureStorage: createFakeStorage(),
    share: { shareUrl: jest.fn(async () => {}) },
    socialSignIn: { providers: [], signIn: jest.fn() },
    storage: createFakeStorage(),
    DatePicker: createFakeView('date-picker'),
    VideoPlayer: createFakeView('video-player'),
    ...overrides,
  };
}
