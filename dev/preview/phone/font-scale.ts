import { type ReactNode, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import type { FakeControls } from '../../fakes/fake-controls';

/** The object that `React.forwardRef` returns. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Scales text as a phone's font size setting does. react-native-web fixes the scale at 1 and
 * offers no setting, so this wraps its two text components and overwrites the reported value.
 */
export function installFontScale(controls: FakeControls): void {
  const getFontScale = (): number => controls.getState().fontScale;

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const fontScale = useSyncExternalStore(controls.addStateListener, getFontScale);
      return render(scaleTextProps(props, fontScale), ref);
    };
  }

  function updateDimensions(): void {
    Dimensions.get('window').fontScale = getFontScale();
  }
  updateDimensions();
  // Registered before the app's listeners, which therefore receive the updated value.
  Dimensions.addEventListener('change', updateDimensions);
  controls.addFieldListener('fontScale', () => visualViewport?.dispatchEvent(new Event('resize')));
}
