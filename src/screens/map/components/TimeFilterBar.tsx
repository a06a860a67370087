import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';
import type { TimeFilterName } from '../../../utils/timeFilter';

const CHIPS: { name: TimeFilterName; label: string }[] = [
  { name: 'all', label: 'All' },
  { name: 'today', label: 'Today' },
  { name: 'week', label: 'Week' },
  { name: 'month', label: 'Month' },
  { name: 'custom', label: 'Custom' },
];

interface TimeFilterBarProps {
  selectedName: TimeFilterName;
  onSelect(name: TimeFilterName): void;
}

export function TimeFilterBar({
  selectedName,
  onSelect,
}: TimeFilterBarProps): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label="Time range"
      style={tw`rounded-full map-control`}
    >
      {/* The chips overflow only at large text sizes. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={tw`rounded-full`}
        contentContainerStyle={tw`grow px-1`}
      >
        {CHIPS.map(({ name, label }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(name)}
              style={tw`grow min-w-11 py-1`}
            >
              <View
                style={tw.style(
                  'min-h-10 items-center justify-center rounded-full',
                  hasLargeText ? 'px-2.5' : 'px-1.5',
                  isSelected && 'bg-foreground',
                )}
              >
                <AppText
                  weight="semibold"
                  color={isSelected ? 'surface' : 'foreground'}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
