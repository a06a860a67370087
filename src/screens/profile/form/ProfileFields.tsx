import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import {
  BIO_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
} from '../../../config/limits';
import { findLengthError } from '../../../utils/validation';
import { HandleField } from './HandleField';
import { PhotoField } from './PhotoField';
import type { ProfileValues } from './useProfileForm';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
  handleHint?: string;
  isHandleLocked?: boolean;
}

function findDisplayNameError(name: string): string | undefined {
  return name.trim()
    ? findLengthError(name, DISPLAY_NAME_MAX_LENGTH)
    : 'Enter a name.';
}

export function ProfileFields({
  form,
  handleHint = '3 to 20 letters, numbers, dots or underscores.',
  isHandleLocked = false,
}: ProfileFieldsProps): ReactElement {
  const { control } = form;
  const photo = useController({ control, name: 'photoUrl' });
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
        onChange={photo.field.onChange}
      />
      <HandleField form={form} hint={handleHint} isLocked={isHandleLocked} />
      <TextField
        ref={displayName.field.ref}
        label="Display name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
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
        value={bio.field.value}
        error={bio.fieldState.error?.message}
        onChangeText={bio.field.onChange}
      />
    </>
  );
}
