import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import type { Tone } from '../../themes/tones';
import type { IconComponent } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Typography } from '../texts/Typography';

interface TimelineRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  time?: string;
  subtitle?: string;
  /** Omits the line to the next row. */
  isLast?: boolean;
  children?: ReactNode;
}

export function TimelineRow({
  icon,
  tone = 'neutral',
  title,
  time,
  subtitle,
  isLast = false,
  children,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconCircle icon={icon} tone={tone} size="sm" />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spaced}>
        <View style={styles.heading}>
          <Row isWrapping justify="space-between">
            <Typography weight="bold">{title}</Typography>
            {time !== undefined && (
              <Typography variant="label" color="textSecondary">
                {time}
              </Typography>
            )}
          </Row>
          {subtitle !== undefined && (
            <Typography variant="label" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </Typography>
          )}
        </View>
        <Column gap="sm">{children}</Column>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  connector: { flex: 1, width: spacing.xxs, backgroundColor: colors.divider },
  heading: { minHeight: sizes.avatar.sm, justifyContent: 'center' },
  subtitle: { marginBottom: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
}));
