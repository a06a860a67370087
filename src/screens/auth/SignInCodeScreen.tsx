import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { sendSignInCode, verifySignInCode } from '../../api/auth';
import { getApiErrorCode, isTransientError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { FormLayout } from '../../components/FormLayout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SIGN_IN_CODE_LENGTH } from '../../config/limits';
import { useTheme } from '../../styles/useTheme';
import { formatDuration } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { CodeInput } from './components/CodeInput';
import { SignInError } from './components/SignInError';
import { useCompleteSignIn } from './hooks/useCompleteSignIn';
import { useCountdown } from './hooks/useCountdown';

const RESEND_DELAY_SEC = 30;

export function SignInCodeScreen({
  route,
}: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { tw } = useTheme();
  const completeSignIn = useCompleteSignIn();
  const resendCountdown = useCountdown(RESEND_DELAY_SEC);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: verifySignInCode,
    onSuccess: completeSignIn,
    onError: error => {
      if (!isTransientError(error)) {
        setCode('');
      }
    },
  });

  const resending = useMutation({
    mutationFn: () => sendSignInCode(email),
    onMutate: () => verification.reset(),
    onSuccess: () => {
      setCode('');
      resendCountdown.restart();
    },
  });

  function updateCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    resending.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate({ email, code: nextCode });
    }
  }

  const error = verification.error ?? resending.error;
  const canRetry = isTransientError(verification.error);
  const isCodeRefused = getApiErrorCode(verification.error)?.startsWith(
    'code_',
  );

  return (
    <Screen>
      <ScreenHeader />
      <FormLayout
        footer={
          <Button
            label={canRetry ? 'Retry' : 'Continue'}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verification.mutate({ email, code })}
          />
        }
      >
        <View style={tw`gap-1.5 mb-2`}>
          <AppText role="heading" variant="title">
            Check your e-mail
          </AppText>
          <AppText color="foreground-muted">
            Enter the 6-digit code we sent to{' '}
            <AppText weight="semibold">{email}</AppText>
          </AppText>
        </View>
        <CodeInput
          code={code}
          hasError={isCodeRefused ?? false}
          onChange={updateCode}
        />
        {error && <SignInError error={error} />}
        {resending.isSuccess && (
          <FieldMessage tone="success" text="We sent you a new code." />
        )}
        {resendCountdown.remainingSec > 0 ? (
          <AppText color="foreground-muted" style={tw`text-center py-3`}>
            Resend code in {formatDuration(resendCountdown.remainingSec)}
          </AppText>
        ) : (
          <Button
            label="Resend code"
            variant="secondary"
            size="pill"
            isLoading={resending.isPending}
            style={tw`self-center`}
            onPress={() => resending.mutate()}
          />
        )}
      </FormLayout>
    </Screen>
  );
}
