import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/useTheme';

interface FormLayoutProps {
  /** Sits at the bottom of the screen, or after the fields when they need all of the height. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormLayout({
  footer,
  children,
}: FormLayoutProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const footerHeightRef = useRef(0);

  // An error above the footer's button would otherwise push that button off a small screen.
  function keepFooterInView({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    const previousHeight = footerHeightRef.current;
    footerHeightRef.current = layout.height;
    if (previousHeight > 0 && Math.round(layout.height - previousHeight) > 0) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        tw`grow justify-between gap-6 px-5 pt-2`,
        { paddingBottom: Math.max(insets.bottom, 16) },
      ]}
    >
      <View style={tw`gap-4`}>{children}</View>
      <View onLayout={keepFooterInView} style={tw`gap-2`}>
        {footer}
      </View>
    </ScrollView>
  );
}
