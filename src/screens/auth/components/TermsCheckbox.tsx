import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';

interface TermsCheckboxProps {
  isChecked: boolean;
  hasError: boolean;
  onChange(isChecked: boolean): void;
}

export function TermsCheckbox({
  isChecked,
  hasError,
  onChange,
}: TermsCheckboxProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={tw`flex-row items-center gap-2.5 min-h-11`}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={hasError ? 'danger' : 'foreground'}
        />
        <AppText variant="caption" style={tw`flex-1`}>
          I am 13 or older and accept the Terms.
        </AppText>
      </Touchable>
      {hasError && <FieldMessage text="Confirm this to join Hereabouts." />}
    </View>
  );
}
