import { createAction } from '@reduxjs/toolkit';

/** Each slice drops whatever the next user of the phone must not see. */
export const signedOut = createAction('signedOut');
