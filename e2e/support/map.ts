import type { Locator, Page } from '@playwright/test';
import { LINCOLN_PARK } from '../../dev/deviceSettings';
import { createMember } from './members';
import type { Phone } from './phone';

export function findEmptyMapMessage(page: Page): Locator {
  return page.getByText('No spots here in this time range.');
}

/** Launches the app as @trail_ana, and taps the pin of a spot that `authorHandle` has posted. */
export async function launchOnSpotSheet(
  phone: Phone,
  authorHandle: string,
): Promise<void> {
  const author = await createMember(authorHandle);
  await author.postSpot();
  await phone.launch({ member: await createMember('trail_ana') });
  await phone.moveMap({ center: LINCOLN_PARK, zoom: 14 });
  await phone.page.getByTestId('pin-photo').click();
}
