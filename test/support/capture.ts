import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createFakeCamera } from '../fakes/camera';
import { createFakeDevice } from '../fakes/device';
import { createFakeDisk } from '../fakes/files';
import { createFakeSpotBackend } from '../fakes/spotBackend';
import {
  advanceTime,
  answerDialog,
  openTab,
  pressButton,
} from './interactions';
import { renderApp } from './renderApp';

export async function openCamera() {
  await openTab('Camera');
  await advanceTime();
}

export async function postFirstSpot() {
  await pressButton('Post');
  await answerDialog('Post publicly');
}

/** Renders the app on the Camera tab. `statuses` overrides granted permissions and stays mutable. */
export async function renderCamera({
  statuses = {},
  facings = ['back', 'front'],
} = {}) {
  focusManager.setFocused(true);
  const disk = createFakeDisk();
  const backend = createFakeSpotBackend(disk);
  const watchers = new Set();
  const device = createFakeDevice({
    camera: { ...createFakeCamera(disk), listFacings: async () => facings },
    compression: disk.compression,
    files: disk.files,
    location: {
      watchPosition(onFix, onError) {
        const watcher = { onFix, onError };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
  });
  device.permissions.check.mockImplementation(
    async name => statuses[name] ?? 'granted',
  );
  await renderApp({ device, routes: { 'POST /spots': backend.createSpot } });
  await openCamera();

  return {
    device,
    disk,
    backend,
    watchers,
    emitFix(overrides = {}) {
      const fix = {
        lat: 43.17012,
        lng: -4.80033,
        accuracyM: 6,
        isMocked: false,
        timestamp: Date.now(),
        ...overrides,
      };
      act(() => watchers.forEach(watcher => watcher.onFix(fix)));
    },
    emitLocationError(code) {
      act(() => watchers.forEach(watcher => watcher.onError(code)));
    },
  };
}

/** Renders the app on the Preview of a photo that has a position. */
export async function renderPreview() {
  const fixture = await renderCamera();
  fixture.emitFix();
  await pressButton('Take photo');
  return fixture;
}
