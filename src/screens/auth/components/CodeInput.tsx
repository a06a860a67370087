import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SIGN_IN_CODE_LENGTH } from '../../../config/limits';
import { useTheme } from '../../../styles/useTheme';

const DIGIT_INDEXES = [...Array(SIGN_IN_CODE_LENGTH).keys()];

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Keeps the last digits, so that a pasted code replaces a partly typed one. */
function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(-SIGN_IN_CODE_LENGTH);
}

/** One invisible field over the boxes, so that paste and autofill work as in any other field. */
export function CodeInput({
  code,
  hasError,
  onChange,
}: CodeInputProps): ReactElement {
  const { tw, colors, colorScheme } = useTheme();
  return (
    <View>
      <View aria-hidden style={tw`flex-row gap-2`}>
        {DIGIT_INDEXES.map(index => (
          <View
            key={index}
            style={tw.style(
              'flex-1 min-h-15 items-center justify-center rounded-control border-2 border-transparent bg-surface-secondary',
              index === code.length && 'bg-surface border-foreground',
              hasError && 'border-danger',
            )}
          >
            <AppText variant="title" weight="semibold">
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        caretHidden
        selectionColor={colors.transparent}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        // iOS ignores touches below an opacity of 0.01, and Android draws transparent text in black.
        style={tw`absolute inset-0 opacity-2 text-surface-secondary`}
      />
    </View>
  );
}
