import type { ReactElement } from 'react';
import { describeError } from '../../../api/errorMessages';
import { getApiErrorCode } from '../../../api/errors';
import { FieldMessage } from '../../../components/FieldMessage';
import { Notice } from '../../../components/Notice';
import { useOpenPage } from '../../../hooks/useOpenPage';

/** Why a sign-in failed. A suspension also leads to the contact page. */
export function SignInError({ error }: { error: Error }): ReactElement {
  const openPage = useOpenPage();
  const text = describeError(error);
  return getApiErrorCode(error) === 'account_suspended' ? (
    <Notice
      icon="account-cancel-outline"
      text={text}
      action={{ label: 'Contact us', onPress: () => openPage('/contact') }}
    />
  ) : (
    <FieldMessage text={text} />
  );
}
