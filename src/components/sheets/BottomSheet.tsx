import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedTransition, useReduceMotion } from '../../themes/motion';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { Typography } from '../texts/Typography';
import { useModalPresentation } from './useModalPresentation';

const SLIDE_DISTANCE = 96;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
}

interface BottomSheetProps extends SheetProps {
  /** Scrolls when the sheet is taller than the screen. */
  children?: ReactNode;
  /** Stays visible below `children` and above the keyboard. */
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  message,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const isPresented = useModalPresentation(isVisible);
  const translateY = useAnimatedTransition(isPresented ? 0 : SLIDE_DISTANCE);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, spacing.lg), transform: [{ translateY }] },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              <Typography role="heading" variant="title">
                {title}
              </Typography>
              {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
            </View>
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: sizes.tapTarget },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: sizes.divider,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
  heading: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
}));
