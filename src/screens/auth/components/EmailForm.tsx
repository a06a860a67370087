import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { sendSignInCode } from '../../../api/auth';
import { getApiErrorCode } from '../../../api/errors';
import { SubmitButton } from '../../../components/SubmitButton';
import { TextField } from '../../../components/TextField';
import { useTheme } from '../../../styles/useTheme';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';

export function EmailForm(): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { email: '' } });

  const sending = useMutation({
    mutationFn: sendSignInCode,
    onSuccess: (_result, email) => navigation.navigate('SignInCode', { email }),
  });
  const submitEmail = form.handleSubmit(({ email }) => {
    if (!sending.isPending) {
      sending.mutate(email.trim().toLowerCase());
    }
  });
  const isAddressRefused = getApiErrorCode(sending.error) === 'invalid_request';

  return (
    <View style={tw`gap-2.5`}>
      <Controller
        control={form.control}
        name="email"
        rules={{
          required: INVALID_EMAIL_MESSAGE,
          pattern: { value: EMAIL_PATTERN, message: INVALID_EMAIL_MESSAGE },
          onChange: () => sending.isError && sending.reset(),
        }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="E-mail address"
            isLabelHidden
            placeholder="E-mail address"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={field.value}
            error={
              isAddressRefused
                ? INVALID_EMAIL_MESSAGE
                : fieldState.error?.message
            }
            onChangeText={field.onChange}
            onSubmitEditing={() => submitEmail()}
          />
        )}
      />
      <SubmitButton
        label="Send me a code"
        error={isAddressRefused ? null : sending.error}
        isLoading={sending.isPending}
        onPress={() => submitEmail()}
      />
    </View>
  );
}
