import type { ReactElement } from 'react';
import type { UseControllerReturn } from 'react-hook-form';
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
  controller: UseControllerReturn<ProfileValues, 'handle'>;
  /** Shown while there is nothing to report. */
  hint: string;
  isLocked: boolean;
  isSaving: boolean;
  onSubmitEditing(): void;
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
  controller: { field, fieldState, formState },
  hint,
  isLocked,
  isSaving,
  onSubmitEditing,
}: HandleFieldProps): ReactElement {
  const { tw } = useTheme();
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
      readOnly={isLocked}
      value={field.value}
      error={error}
      message={message}
      style={isLocked && tw`text-foreground-muted`}
      // Not `readOnly`: on Android the field could then not take the focus when the save fails.
      onChangeText={text =>
        !isSaving && field.onChange(text.replace(/^\s*@/, ''))
      }
      onBlur={field.onBlur}
      onSubmitEditing={onSubmitEditing}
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
