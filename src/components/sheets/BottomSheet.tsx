import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedTransition, useReduceMotion } from '../../themes/motion';
import { createThemedStyles } from '../../themes/theme-context';
import { Column } from '../layout/Column';
import { Typography } from '../texts/Typography';
import { BottomPanel, type BottomPanelProps, usePanelKeyboardOffset } from './BottomPanel';
import { useModalPresentation } from './useModalPresentation';

const SLIDE_DISTANCE = 96;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
}

type BottomSheetProps = SheetProps & BottomPanelProps;

export function BottomSheet({ isVisible, ...contentProps }: BottomSheetProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  const isPresented = useModalPresentation(isVisible);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={contentProps.title}
      onRequestClose={contentProps.onClose}
    >
      <SheetContent {...contentProps} />
    </Modal>
  );
}

function SheetContent({
  title,
  message,
  onClose,
  children,
  footer,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardOffset = usePanelKeyboardOffset();
  const translateY = useAnimatedTransition(0, SLIDE_DISTANCE);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.backdrop, { paddingTop: insets.top }]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { transform: [{ translateY }] }]}
      >
        <BottomPanel footer={footer}>
          <Column gap="xs">
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
          </Column>
          {children}
        </BottomPanel>
      </Animated.View>
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={() => onClose()}
        style={styles.dismissArea}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  // Reversed, so that screen readers reach the sheet before the area above it.
  backdrop: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: sizes.tapTarget },
  sheet: { flexShrink: 1 },
}));
