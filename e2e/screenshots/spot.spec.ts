import {
  createMember,
  LINCOLN_PARK,
  queryDatabase,
  signInSeededMember,
  test,
  type Phone,
} from '../support';
import { findButton } from '../support/locators';

async function openSpotList(phone: Phone) {
  await phone.moveMap({ center: LINCOLN_PARK, zoom: 14 });
  await findButton(phone.page, /spots here/)
    .first()
    .click();
}

function openNewestPhoto({ page }: Phone) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: /^Photo spot/ })
    .first()
    .click();
}

test('spot sheet', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const theo = await signInSeededMember('birdlines');
  const spot = await ana.postSpot({
    photoName: 'red_panda',
    caption: 'Breakfast in the treetops. Worth the early start.',
  });
  await theo.call('POST', `/spots/${spot.id}/comments`, {
    text: "Adding this to Sunday's walk.",
  });
  await phone.launch({ member: ana });
  await openSpotList(phone);
  await openNewestPhoto(phone);
  await findButton(page, /^Like/).click();
  await page.getByText("Adding this to Sunday's walk.").waitFor();
  await saveScreenshot('spot-sheet');

  await findButton(page, 'Spot options').click();
  await saveScreenshot('spot-menu');
  await findButton(page, 'Delete spot').click();
  await page.getByText('Delete this spot?').waitFor();
  await saveScreenshot('spot-delete');
  await findButton(page, 'Cancel').click();

  await findButton(page, 'Open photo full screen').click();
  await saveScreenshot('spot-photo-viewer');

  await findButton(page, 'Close photo').click();
  await findButton(page, /^Options for the comment/).click();
  await findButton(page, 'Delete comment').waitFor();
  await saveScreenshot('spot-comment-menu');

  await findButton(page, 'Delete comment').click();
  await page.getByText('Delete this comment?').waitFor();
  await saveScreenshot('spot-comment-delete');

  await findButton(page, 'Cancel').click();
  await phone.setDevice({ network: 'unreachable' });
  await findButton(page, /^Dislike/).click();
  await page.getByText("Can't reach Hereabouts").waitFor();
  await saveScreenshot('spot-reaction-failed');
});

test('spot sheet without a response', async ({
  page,
  phone,
  saveScreenshot,
}) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openSpotList(phone);
  await phone.setDevice({ network: 'unresponsive' });
  await openNewestPhoto(phone);
  await saveScreenshot('spot-sheet-loading');

  await page.getByText("Couldn't load this").waitFor();
  await saveScreenshot('spot-sheet-error');
});

test('comments that are loading', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const spot = await ana.postSpot();
  await page.route('**/comments', () => {});

  await phone.launch({ member: ana, link: spot.shareUrl });
  await findButton(page, 'Share').waitFor();
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await saveScreenshot('spot-comments-loading');
});

test('spot detail', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const theo = await signInSeededMember('birdlines');
  const spot = await theo.postSpot({
    mediaType: 'video',
    caption: 'The whole family out before sunrise.',
  });
  await phone.launch({ member: ana, link: spot.shareUrl });
  await page.getByText('No comments yet.').waitFor();
  await saveScreenshot('spot-video');

  await phone.setAirplaneMode(true);
  await page.getByLabel('Add a comment').fill('Where did you stand for this?');
  await findButton(page, 'Send').click();
  await page.getByText("Can't reach Hereabouts").waitFor();
  await saveScreenshot('spot-offline');

  await phone.setDevice({ network: 'unresponsive' });
  await phone.restart(spot.shareUrl);
  await saveScreenshot('spot-loading');

  await phone.setDevice({ network: 'unreachable' });
  await phone.restart(spot.shareUrl);
  await page.getByText("Couldn't load this").waitFor();
  await saveScreenshot('spot-error');

  await theo.call('DELETE', `/spots/${spot.id}`);
  await phone.setDevice({ network: 'online' });
  await phone.restart(spot.shareUrl);
  await page.getByText('Spot removed').waitFor();
  await saveScreenshot('spot-removed');
});

test('video in processing', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const spot = await ana.postSpot({ mediaType: 'video' });
  // A real transcode of the sample ends before a screenshot can be taken.
  await queryDatabase("UPDATE spots SET status = 'uploading' WHERE id = $1", [
    spot.id,
  ]);

  await phone.launch({ member: ana, link: spot.shareUrl });
  await page.getByText('Processing video').waitFor();
  await saveScreenshot('spot-video-processing');
});

test('failed parts of a spot', async ({
  page,
  phone,
  saveScreenshot,
  consoleErrors,
}) => {
  const ana = await signInSeededMember('trail_ana');
  const author = await createMember('newcomer');
  const spot = await author.postSpot();
  consoleErrors.allow(/ERR_FAILED/);
  await page.route(spot.mediaUrl, route => route.abort());
  await page.route('**/comments', route => route.abort());
  await phone.launch({ member: ana, link: spot.shareUrl });
  await page.getByText("Couldn't load the photo").waitFor();
  await saveScreenshot('spot-parts-failed');

  await author.call('POST', `/users/${ana.id}/block`);
  await findButton(page, /^@newcomer/).click();
  await page.getByText("This account isn't available.").waitFor();
  await saveScreenshot('profile-unavailable');
});
