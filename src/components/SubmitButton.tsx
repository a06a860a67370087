import type { ReactElement } from 'react';
import { describeError } from '../api/errorMessages';
import { isTransientError } from '../api/errors';
import { Button, type ButtonProps } from './Button';
import { FieldMessage } from './FieldMessage';

interface SubmitButtonProps extends ButtonProps {
  /** The last request's failure, unless a field shows it. */
  error: Error | null;
}

/** A form's button, below the error of its request. It reads "Retry" after a transient failure. */
export function SubmitButton({
  error,
  label,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {error && <FieldMessage text={describeError(error)} />}
      <Button
        label={isTransientError(error) ? 'Retry' : label}
        {...buttonProps}
      />
    </>
  );
}
