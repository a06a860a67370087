import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeCamera } from '../../fakes/camera';
import { createFakeDevice } from '../../fakes/device';
import { createFakeDisk, toUploadResponse } from '../../fakes/files';
import {
  buildErrorReply,
  createDeferredRoute,
  NETWORK_FAILURE,
} from '../../fakes/server';
import { API_BASE_URL, buildOwnUser } from '../../support/builders';
import {
  advanceTime,
  answerDialog,
  finishDismissal,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import { renderProfileTab } from '../../support/settings';

const PHOTO_URL = `${API_BASE_URL}/media/0/photo.jpg`;

beforeEach(() => jest.useFakeTimers());

async function renderEditProfile({
  user = {},
  reply = { data: buildOwnUser() },
} = {}) {
  const disk = createFakeDisk();
  disk.files.upload.mockResolvedValue(
    toUploadResponse({ status: 201, data: { id: 'media-1' } }),
  );
  const { device, server } = await renderProfileTab({
    device: createFakeDevice({
      camera: createFakeCamera(disk),
      compression: disk.compression,
      files: disk.files,
    }),
    routes: { 'GET /me': { data: buildOwnUser(user) }, 'PATCH /me': reply },
  });
  await pressButton('Edit profile');
  return {
    device,
    disk,
    getSavedFields: () => server.getRequests('PATCH /me')[0].body,
  };
}

async function pressShutter() {
  await advanceTime();
  await advanceTime();
  await pressButton('Take photo');
  await finishDismissal();
}

async function takeFirstPhoto() {
  await pressButton('Take a profile photo');
  await pressShutter();
}

async function replacePhoto() {
  await selectMenuItem('Change profile photo', 'Take a new photo');
  await pressShutter();
}

async function editField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function saveProfile(buttonName = 'Save') {
  await pressButton(buttonName);
  await advanceTime();
}

test('Save sends only the changed fields', async () => {
  const { getSavedFields } = await renderEditProfile({
    user: { photoUrl: PHOTO_URL },
  });
  await editField('Bio', ' Early light. ');

  await saveProfile();

  expect(getSavedFields()).toEqual({ bio: 'Early light.' });
});

test('Save closes the form', async () => {
  await renderEditProfile();
  await editField('Bio', 'Early light.');

  await saveProfile();

  expect(screen.queryByLabelText('Bio')).toBeNull();
});

test('a photo that was taken is uploaded and attached', async () => {
  const { getSavedFields } = await renderEditProfile();
  await takeFirstPhoto();

  await saveProfile();

  expect(getSavedFields()).toEqual({ photoMediaId: 'media-1' });
});

test('a new photo replaces the saved one', async () => {
  const { getSavedFields } = await renderEditProfile({
    user: { photoUrl: PHOTO_URL },
  });
  await replacePhoto();

  await saveProfile();

  expect(getSavedFields()).toEqual({ photoMediaId: 'media-1' });
});

test('a removed photo is saved as null', async () => {
  const { getSavedFields } = await renderEditProfile({
    user: { photoUrl: PHOTO_URL },
  });
  await selectMenuItem('Change profile photo', 'Remove photo');

  await saveProfile();

  expect(getSavedFields()).toEqual({ photoMediaId: null });
});

test('neither a retaken nor a saved photo stays on the phone', async () => {
  const { disk } = await renderEditProfile();
  await takeFirstPhoto();
  await replacePhoto();
  expect(disk.temporaryFiles.size).toBe(1);

  await saveProfile();

  expect(disk.temporaryFiles.size).toBe(0);
});

test('a locked handle is read-only and says until when', async () => {
  await renderEditProfile({
    user: { handleLockedUntil: '2099-02-09T12:00:00' },
  });

  expect(screen.getByLabelText('Handle')).toHaveProp('readOnly', true);
  expect(
    screen.getByText(/change your handle again on 9 Feb 2099/),
  ).toBeVisible();
});

test("the server's refusal of a handle shows beside the field", async () => {
  await renderEditProfile({
    reply: buildErrorReply(409, 'handle_taken', { handle: 'taken' }),
  });
  await editField('Handle', 'birdlines');

  await saveProfile();

  expect(screen.getByText('That handle is taken.')).toBeVisible();
});

test('a failed save keeps the text and the photo for Retry', async () => {
  const { disk } = await renderEditProfile({ reply: NETWORK_FAILURE });
  await editField('Bio', 'Early light.');
  await takeFirstPhoto();

  await saveProfile();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByDisplayValue('Early light.')).toBeVisible();
  expect(disk.temporaryFiles.size).toBe(1);
});

test('Back closes an unchanged form without a question', async () => {
  await renderEditProfile();

  await pressButton('Back');

  expect(screen.queryByLabelText('Bio')).toBeNull();
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])(
  'Back asks about changes, and "%s" leaves %i form',
  async (answer, formCount) => {
    await renderEditProfile();
    await editField('Bio', 'Early light.');

    await pressButton('Back');
    await answerDialog(answer);

    expect(screen.queryAllByDisplayValue('Early light.')).toHaveLength(
      formCount,
    );
  },
);

test('Back does not offer to discard changes that are being saved', async () => {
  await renderEditProfile({ reply: createDeferredRoute().handler });
  await editField('Bio', 'Early light.');
  await saveProfile();

  await pressButton('Back');

  expect(screen.getByText('Still saving your profile…')).toBeVisible();
  expect(screen.queryByText('Discard')).toBeNull();
});

test.each(['Handle', 'Display name', 'Bio'])(
  '%s ignores typing while the profile is being saved',
  async label => {
    await renderEditProfile({ reply: createDeferredRoute().handler });
    await editField('Bio', 'Early light.');
    await saveProfile();

    await editField(label, 'later_text');

    expect(screen.getByLabelText(label)).not.toHaveDisplayValue('later_text');
  },
);

test('offline, the form stays under a banner', async () => {
  const { device } = await renderEditProfile();

  act(() => device.network.setOnline(false));

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Handle')).toBeVisible();
});
