import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { countCharacters } from '../utils/text';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

const INPUT_TEXT_STYLE = { fontFamily: FONT_FAMILIES.regular, fontSize: 16 };

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder names it. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  isRound?: boolean;
  error?: string;
  /** Shown while there is no error. */
  message?: FieldMessageProps;
  /** Shows a counter. Longer text is not cut, so that nothing typed or pasted is lost. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  isRound,
  error,
  message,
  characterLimit,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw, colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const shownMessage = error ? { text: error } : message;

  return (
    <View style={tw`gap-1.5`}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" weight="semibold">
          {label}
          {isOptional && (
            <AppText variant="caption" color="foreground-muted">
              {' optional'}
            </AppText>
          )}
        </AppText>
      )}
      <View
        style={tw.style(
          'border-2 border-transparent bg-surface-secondary px-3.5',
          isRound ? 'rounded-[26px]' : 'rounded-control',
          isFocused && !isRound && 'bg-surface border-foreground',
          Boolean(error) && 'border-danger',
        )}
      >
        <View style={tw`flex-row items-center`}>
          {leading}
          <TextInput
            aria-label={label}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors['foreground-muted']}
            cursorColor={colors.foreground}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            style={[
              tw`flex-1 min-w-0 min-h-12 max-h-40 px-0 pt-3 pb-3 text-foreground`,
              INPUT_TEXT_STYLE,
              style,
            ]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={
              characterCount > characterLimit ? 'danger' : 'foreground-muted'
            }
            style={tw`text-right pb-2`}
          >
            {characterCount}/{characterLimit}
          </AppText>
        )}
      </View>
      {shownMessage && <FieldMessage {...shownMessage} />}
    </View>
  );
}
