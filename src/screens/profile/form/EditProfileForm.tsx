import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useUpdateProfile, type OwnUser } from '../../../api/me';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormLayout } from '../../../components/FormLayout';
import { useToast } from '../../../components/Toast';
import { formatDay } from '../../../utils/format';
import { ProfileFields } from './ProfileFields';
import { SaveProfileButton } from './SaveProfileButton';
import { useProfileForm } from './useProfileForm';

function omitUnchanged(
  value: string | undefined,
  initialValue: string,
): string | undefined {
  return value === initialValue ? undefined : value;
}

export function EditProfileForm({ user }: { user: OwnUser }): ReactElement {
  const { handleLockedUntil } = user;
  const [{ handle, displayName, bio, photoUrl }] = useState(user);
  const showToast = useToast();
  const navigation = useNavigation();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const profileForm = useProfileForm(
    { handle, displayName, bio, photoUrl },
    // `user` may be a cached copy, so an untouched field must not overwrite a newer value.
    profile =>
      updateProfile({
        handle: omitUnchanged(profile.handle, handle),
        displayName: omitUnchanged(profile.displayName, displayName),
        bio: omitUnchanged(profile.bio, bio),
        photoMediaId: profile.photoMediaId,
      }),
  );
  const { form, saving } = profileForm;
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(form.formState.isDirty && !saving.isSuccess, ({ data }) =>
    // A request that is under way cannot be discarded.
    saving.isPending
      ? showToast('Still saving your profile…')
      : setBlockedAction(data.action),
  );

  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, saving.isSuccess]);

  return (
    <FormLayout
      footer={<SaveProfileButton label="Save" profileForm={profileForm} />}
    >
      <ProfileFields
        profileForm={profileForm}
        isHandleLocked={handleLockedUntil !== null}
        handleHint={
          handleLockedUntil
            ? `You can change your handle again on ${formatDay(new Date(handleLockedUntil))}.`
            : 'You can change your handle once every 30 days.'
        }
      />
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          description="Your profile will stay as it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onClosed={isConfirmed => {
            setBlockedAction(undefined);
            if (isConfirmed) {
              navigation.dispatch(blockedAction);
            }
          }}
        />
      )}
    </FormLayout>
  );
}
