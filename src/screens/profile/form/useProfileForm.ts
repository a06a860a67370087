import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { describeError } from '../../../api/errorMessages';
import { ApiError } from '../../../api/errors';
import { uploadMedia } from '../../../api/media';
import type { Schemas } from '../../../api/types';
import { useDevice } from '../../../device/DeviceContext';
import { normalizeHandle } from '../../../utils/text';

export interface ProfileValues {
  handle: string;
  displayName: string;
  bio: string;
  /** The saved photo's URL, the URI of a photo that was just taken, or null for none. */
  photoUrl: string | null;
}

type Profile = Omit<Schemas['ProfileSetupRequest'], 'acceptedTerms'>;

export interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  saving: UseMutationResult<unknown, Error, ProfileValues>;
}

export function isHandleError(error: unknown): boolean {
  return error instanceof ApiError && 'handle' in error.fields;
}

/** The form that setup and Edit profile share. A new photo is uploaded before `saveProfile`. */
export function useProfileForm(
  initialValues: ProfileValues,
  saveProfile: (profile: Profile) => Promise<unknown>,
): ProfileForm {
  const { crashReporting, files } = useDevice();
  const form = useForm({ defaultValues: initialValues, mode: 'onChange' });
  const savedPhotoUrl = form.formState.defaultValues?.photoUrl;
  const shownPhotoUrl = useWatch({ control: form.control, name: 'photoUrl' });

  // A photo from the camera is a temporary file, which must not outlive its use in the form.
  useEffect(() => {
    if (shownPhotoUrl && shownPhotoUrl !== savedPhotoUrl) {
      return () => {
        files.remove(shownPhotoUrl).catch(crashReporting.recordError);
      };
    }
  }, [crashReporting, files, savedPhotoUrl, shownPhotoUrl]);

  /** Resolves to undefined if the photo is unchanged, and to null if it was removed. */
  async function uploadChangedPhoto(
    photoUrl: string | null,
  ): Promise<Profile['photoMediaId']> {
    if (photoUrl === savedPhotoUrl) {
      return undefined;
    }
    if (photoUrl === null) {
      return null;
    }
    const media = await uploadMedia(files, {
      fileUri: photoUrl,
      mediaType: 'photo',
    });
    return media.id;
  }

  const saving = useMutation({
    mutationFn: async (values: ProfileValues) =>
      saveProfile({
        handle: normalizeHandle(values.handle),
        displayName: values.displayName.trim(),
        bio: values.bio.trim(),
        photoMediaId: await uploadChangedPhoto(values.photoUrl),
      }),
    onError: error => {
      if (isHandleError(error)) {
        form.setError(
          'handle',
          { message: describeError(error) },
          { shouldFocus: true },
        );
      }
    },
  });

  return { form, saving };
}
