import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Label> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect(label: Label): void;
}

export function SegmentedControl<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: SegmentedControlProps<Label>): ReactElement {
  const { tw, colorScheme } = useTheme();
  const thumbClasses =
    colorScheme === 'dark' ? 'bg-border' : 'bg-surface border border-border';
  return (
    <View role="tablist" style={tw`flex-row rounded-full bg-surface-secondary`}>
      {labels.map(label => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={tw`flex-1 min-h-11 p-1`}
          >
            <View
              style={tw.style(
                'grow items-center justify-center rounded-full',
                isSelected && thumbClasses,
              )}
            >
              <AppText
                weight="semibold"
                color={isSelected ? 'foreground' : 'foreground-muted'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
