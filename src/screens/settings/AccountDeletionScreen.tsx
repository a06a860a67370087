import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { deleteAccount } from '../../api/account';
import { describeError } from '../../api/errorMessages';
import { useAuth } from '../../auth/AuthContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { FormLayout } from '../../components/FormLayout';
import { OwnUserScreen } from '../../components/OwnUserScreen';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../styles/useTheme';
import {
  usePendingUploads,
  useUploadQueue,
} from '../../uploads/UploadQueueProvider';
import { formatQuantity } from '../../utils/format';
import { normalizeHandle } from '../../utils/text';
import { FactList, type Fact } from './components/FactList';

function listConsequences(uploadCount: number): Fact[] {
  const facts: Fact[] = [
    {
      icon: 'map-marker-off-outline',
      text: 'Your spots leave the map, and their links stop working.',
    },
    {
      icon: 'comment-off-outline',
      text: 'Your profile, comments, likes and follows are erased.',
    },
    { icon: 'at', text: 'Someone else can take your handle.' },
  ];
  if (uploadCount > 0) {
    facts.push({
      icon: 'cloud-off-outline',
      text: `You lose ${formatQuantity(uploadCount, 'spot')} waiting to post from this phone.`,
    });
  }
  return facts;
}

function DeletionForm({ handle }: { handle: string }): ReactElement {
  const { tw } = useTheme();
  const { endSession } = useAuth();
  const { crashReporting } = useDevice();
  const showToast = useToast();
  const uploadQueue = useUploadQueue();
  const uploadCount = usePendingUploads().length;

  const form = useForm({ defaultValues: { typedHandle: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'typedHandle',
    rules: {
      validate: text =>
        normalizeHandle(text.replace(/\s/g, '')) === handle ||
        `Type ${handle} to delete your account.`,
    },
  });

  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount(handle);
      await uploadQueue
        .removeAccountCaptures()
        .catch(crashReporting.recordError);
      endSession();
      showToast('Your account has been deleted.');
    },
  });
  const submitForm = form.handleSubmit(() => deletion.mutate());

  return (
    <FormLayout
      footer={
        <>
          {deletion.isError && (
            <FieldMessage text={describeError(deletion.error)} />
          )}
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={deletion.isPending}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <View style={tw`gap-1.5`}>
        <AppText variant="heading">This can't be undone</AppText>
        <AppText color="foreground-muted">
          To keep your photos and videos, download your data first.
        </AppText>
      </View>
      <FactList facts={listConsequences(uploadCount)} />
      <TextField
        ref={field.ref}
        label={`Type @${handle} to confirm`}
        placeholder="Your handle"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </FormLayout>
  );
}

export function AccountDeletionScreen(): ReactElement {
  return (
    <OwnUserScreen
      title="Delete account"
      renderContent={user => <DeletionForm handle={user.handle} />}
    />
  );
}
