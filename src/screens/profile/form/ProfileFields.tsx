import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import {
  BIO_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
} from '../../../config/limits';
import { findHandleError, findLengthError } from '../../../utils/validation';
import { HandleField } from './HandleField';
import { PhotoField } from './PhotoField';
import type { ProfileForm } from './useProfileForm';

interface ProfileFieldsProps {
  profileForm: ProfileForm;
  handleHint?: string;
  isHandleLocked?: boolean;
}

function findDisplayNameError(name: string): string | undefined {
  return name.trim()
    ? findLengthError(name, DISPLAY_NAME_MAX_LENGTH)
    : 'Enter a name.';
}

/** Read-only during the request, whose success closes the form and would drop a later edit. */
export function ProfileFields({
  profileForm: { form, saving },
  handleHint = '3 to 20 letters, numbers, dots or underscores.',
  isHandleLocked = false,
}: ProfileFieldsProps): ReactElement {
  const { control } = form;
  const photo = useController({ control, name: 'photoUrl' });
  // A failed validation focuses the first invalid field in this order.
  const handle = useController({
    control,
    name: 'handle',
    rules: { validate: findHandleError },
  });
  const displayName = useController({
    control,
    name: 'displayName',
    rules: { validate: findDisplayNameError },
  });
  const bio = useController({
    control,
    name: 'bio',
    rules: { validate: text => findLengthError(text, BIO_MAX_LENGTH) },
  });

  return (
    <>
      <PhotoField
        photoUrl={photo.field.value}
        displayName={displayName.field.value}
        isDisabled={saving.isPending}
        onChange={photo.field.onChange}
      />
      <HandleField
        controller={handle}
        hint={handleHint}
        isLocked={isHandleLocked}
        isSaving={saving.isPending}
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <TextField
        ref={displayName.field.ref}
        label="Display name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        editable={!saving.isPending}
        value={displayName.field.value}
        error={displayName.fieldState.error?.message}
        onChangeText={displayName.field.onChange}
        onSubmitEditing={() => form.setFocus('bio')}
      />
      <TextField
        ref={bio.field.ref}
        label="Bio"
        isOptional
        multiline
        characterLimit={BIO_MAX_LENGTH}
        editable={!saving.isPending}
        value={bio.field.value}
        error={bio.fieldState.error?.message}
        onChangeText={bio.field.onChange}
      />
    </>
  );
}
