import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** What `forwardRef` returns, which is how React Native for Web defines both text components. */
interface TextComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return {
    ...props,
    style: [
      style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  };
}

/** Scales text as a phone's text size setting does. React Native for Web always uses a scale of 1. */
export function installFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleProps(props, fontScale), ref);
  }
}
