import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useTheme } from '../../../styles/useTheme';

/** The Mapbox logo and the attribution lie between the tab bar and the footer. */
const ATTRIBUTION_HEIGHT = 32;

interface MapOverlayProps {
  header: ReactNode;
  notices: ReactNode;
  buttons: ReactNode;
  center: ReactNode;
  footer: ReactNode;
}

/** Lays out what floats over the map. Touches between the parts reach the map. */
export function MapOverlay({
  header,
  notices,
  buttons,
  center,
  footer,
}: MapOverlayProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      pointerEvents="box-none"
      style={tw.style('absolute inset-0 gap-3 px-3', {
        paddingTop: insets.top + 8,
        paddingBottom: bottomInset + ATTRIBUTION_HEIGHT,
      })}
    >
      {header}
      <View pointerEvents="box-none" style={tw`flex-row items-start gap-2`}>
        {/* Centres the notices on the screen while there is room. */}
        {buttons && <View pointerEvents="none" style={tw`w-11 shrink-[999]`} />}
        <View
          pointerEvents="box-none"
          style={tw`grow shrink items-center gap-2`}
        >
          {notices}
        </View>
        {buttons}
      </View>
      <View pointerEvents="box-none" style={tw`flex-1 items-center`}>
        <View pointerEvents="none" style={tw`grow-2`} />
        {center}
        <View pointerEvents="none" style={tw`grow-3`} />
      </View>
      <View pointerEvents="box-none" style={tw`gap-2`}>
        {footer}
      </View>
    </View>
  );
}
