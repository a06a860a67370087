import type { ReactElement } from 'react';
import { SubmitButton } from '../../../components/SubmitButton';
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
    <SubmitButton
      label={label}
      error={isHandleError(saving.error) ? null : saving.error}
      isLoading={saving.isPending}
      onPress={() => submitForm()}
    />
  );
}
