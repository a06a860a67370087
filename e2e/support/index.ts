export { expect } from '@playwright/test';
export { LINCOLN_PARK } from '../../dev/deviceSettings';
export { backdateSpot, queryDatabase } from './database';
export { API_URL } from './environment';
export { test } from './fixtures';
export { readMail, readPushes, waitForCode } from './inbox';
export { createMember, signInSeededMember, type Member } from './members';
export type { Phone } from './phone';
