import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Sheet, type SheetHandle } from './Sheet';
import { Touchable } from './Touchable';

const ROW_HEIGHT = 56;
const CANCEL_HEIGHT = 60;

export interface MenuItem {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Runs after the menu has closed. */
  onPress(): void;
}

interface MenuSheetProps {
  label: string;
  items: MenuItem[];
  onClosed(): void;
}

export function MenuSheet({
  label,
  items,
  onClosed,
}: MenuSheetProps): ReactElement {
  const { tw } = useTheme();
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet
      ref={sheetRef}
      label={label}
      height={items.length * ROW_HEIGHT + CANCEL_HEIGHT}
      onClosed={onClosed}
    >
      <ScrollView contentContainerStyle={tw`grow px-5`}>
        {items.map(item => {
          const color = item.isDestructive ? 'danger' : 'foreground';
          return (
            <Touchable
              key={item.label}
              onPress={() => sheetRef.current?.close(item.onPress)}
              style={tw`grow flex-row items-center gap-4 min-h-14 px-1 py-1.5`}
            >
              <Icon name={item.icon} color={color} />
              <AppText weight="medium" color={color} style={tw`flex-1 min-w-0`}>
                {item.label}
              </AppText>
            </Touchable>
          );
        })}
        <Button
          label="Cancel"
          variant="secondary"
          style={tw`mt-2`}
          onPress={() => sheetRef.current?.close()}
        />
      </ScrollView>
    </Sheet>
  );
}
