import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useUpdateProfile, type OwnUser } from '../../../api/me';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormLayout } from '../../../components/FormLayout';
import { formatDay } from '../../../utils/format';
import { ProfileFields } from './ProfileFields';
import { SaveProfileButton } from './SaveProfileButton';
import { useProfileForm } from './useProfileForm';

export function EditProfileForm({ user }: { user: OwnUser }): ReactElement {
  const { handle, displayName, bio, photoUrl, handleLockedUntil } = user;
  const navigation = useNavigation();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const profileForm = useProfileForm(
    { handle, displayName, bio, photoUrl },
    updateProfile,
  );
  const { form, saving } = profileForm;
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(form.formState.isDirty && !saving.isSuccess, ({ data }) =>
    setBlockedAction(data.action),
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
        form={form}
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
