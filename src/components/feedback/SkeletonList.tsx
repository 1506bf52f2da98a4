import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { useReduceMotion } from '../../themes/motion';
import { createThemedStyles } from '../../themes/theme-context';
import { Card } from '../cards/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ListGroupItem } from '../list-items/ListGroupItem';

const PULSE_DURATION_MS = 1400;

interface SkeletonListProps {
  /** `cards` are separate; `rows` form one group and have avatars. */
  variant?: 'cards' | 'rows';
  count?: number;
}

export function SkeletonList({ variant = 'cards', count = 4 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = usePulseOpacity();
  const textLines = (
    <Column isFlexible gap="sm">
      <View style={[styles.line, styles.title]} />
      <View style={[styles.line, styles.subtitle]} />
    </Column>
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      aria-busy
      style={[variant === 'cards' && styles.cards, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) =>
        variant === 'cards' ? (
          <Card key={index}>
            <Row align="flex-start" style={styles.cardContent}>
              {textLines}
              <View style={[styles.line, styles.chip]} />
            </Row>
          </Card>
        ) : (
          <ListGroupItem key={index} index={index} count={count}>
            <Row gap="md" style={styles.row}>
              <View style={[styles.line, styles.avatar]} />
              {textLines}
            </Row>
          </ListGroupItem>
        ),
      )}
    </Animated.View>
  );
}

function usePulseOpacity(): Animated.AnimatedInterpolation<number> {
  const isMotionReduced = useReduceMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, typography }) => ({
  cards: { gap: spacing.sm },
  cardContent: { paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  line: { borderRadius: radii.full, backgroundColor: colors.divider },
  title: { width: '62%', height: typography.body.fontSize },
  subtitle: { width: '40%', height: typography.caption.fontSize },
  chip: { width: '24%', height: typography.body.lineHeight },
  avatar: { width: sizes.avatar.sm, height: sizes.avatar.sm },
}));
