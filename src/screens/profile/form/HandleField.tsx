import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useHandleAvailability } from '../../../api/me';
import { AppText } from '../../../components/AppText';
import type { FieldMessageProps } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { TextField } from '../../../components/TextField';
import { HANDLE_MIN_LENGTH } from '../../../config/limits';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useTheme } from '../../../styles/useTheme';
import { normalizeHandle } from '../../../utils/text';
import { findHandleError } from '../../../utils/validation';
import type { ProfileValues } from './useProfileForm';

const CHECK_DELAY_MS = 300;

type Availability = 'available' | 'checking' | 'taken' | 'unknown';

interface HandleFieldProps {
  form: UseFormReturn<ProfileValues>;
  /** Shown while there is nothing to report. */
  hint: string;
  isLocked: boolean;
  isSaving: boolean;
}

/** A failed check gives `unknown`, which blocks nothing: the server checks again on save. */
function useAvailability(handle: string | null): Availability {
  const debouncedHandle = useDebouncedValue(handle, CHECK_DELAY_MS);
  const query = useHandleAvailability(debouncedHandle);
  if (handle === null) {
    return 'unknown';
  }
  if (handle !== debouncedHandle || query.isPending) {
    return 'checking';
  }
  if (!query.data) {
    return 'unknown';
  }
  return query.data.isAvailable ? 'available' : 'taken';
}

export function HandleField({
  form,
  hint,
  isLocked,
  isSaving,
}: HandleFieldProps): ReactElement {
  const { tw } = useTheme();
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'handle',
    rules: { validate: findHandleError },
  });
  const handle = normalizeHandle(field.value);
  const needsCheck =
    handle !== formState.defaultValues?.handle && !findHandleError(handle);
  const availability = useAvailability(needsCheck ? handle : null);

  // The first characters of a handle are not an error while the user is still typing.
  const isUnfinished =
    handle.length < HANDLE_MIN_LENGTH &&
    !fieldState.isTouched &&
    !formState.isSubmitted;
  const formError = isUnfinished ? undefined : fieldState.error?.message;
  const error = availability === 'taken' ? `@${handle} is taken.` : formError;
  const isAvailable = availability === 'available' && !error;
  const message: FieldMessageProps = isAvailable
    ? { tone: 'success', text: `@${handle} is available` }
    : { tone: 'hint', text: hint };

  return (
    <TextField
      ref={field.ref}
      label="Handle"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      readOnly={isLocked || isSaving}
      value={field.value}
      error={error}
      message={message}
      style={isLocked && tw`text-foreground-muted`}
      onChangeText={text => field.onChange(text.replace(/^\s*@/, ''))}
      onBlur={field.onBlur}
      onSubmitEditing={() => form.setFocus('displayName')}
      leading={
        <AppText aria-hidden color="foreground-muted" style={tw`text-[16px]`}>
          @
        </AppText>
      }
      trailing={
        <>
          {isLocked && (
            <Icon name="lock-outline" size={20} color="foreground-muted" />
          )}
          {availability === 'checking' && <Spinner />}
          {isAvailable && (
            <Icon name="check-circle" size={22} color="success" />
          )}
        </>
      }
    />
  );
}
