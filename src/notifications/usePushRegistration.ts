import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import { usePushTokenRegistration } from '../api/notifications';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setPushToken } from '../store/pushSetup';

/** Creates the installation's push token once, and registers it for the current sign-in. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const pushToken = useAppSelector(state => state.pushSetup.pushToken);

  useEffect(() => {
    if (pushToken === null) {
      dispatch(setPushToken(createUuid()));
    }
  }, [dispatch, pushToken]);

  usePushTokenRegistration(pushToken);
}
