import type { ReactElement } from 'react';
import { describeError } from '../../../api/errorMessages';
import { isTransientError } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { isHandleError, type ProfileForm } from './useProfileForm';

interface SaveProfileButtonProps {
  label: string;
  profileForm: ProfileForm;
  /** While false, a press only shows the validation errors. */
  canSave?: boolean;
}

export function SaveProfileButton({
  label,
  profileForm: { form, saving },
  canSave = true,
}: SaveProfileButtonProps): ReactElement {
  const submitForm = form.handleSubmit(values => {
    if (canSave) {
      saving.mutate(values);
    }
  });
  return (
    <>
      {saving.isError && !isHandleError(saving.error) && (
        <FieldMessage text={describeError(saving.error)} />
      )}
      <Button
        label={isTransientError(saving.error) ? 'Retry' : label}
        isLoading={saving.isPending}
        onPress={() => submitForm()}
      />
    </>
  );
}
