import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import type { Tone } from '../../themes/tones';
import { PillButton } from '../buttons/PillButton';
import type { IconComponent } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { Column } from '../layout/Column';
import { Typography } from '../texts/Typography';

/** At the default text size. Centred lines that are longer tend to leave one word on the last. */
const MAX_TEXT_WIDTH = 280;

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ComponentProps<typeof PillButton>;
  /** Full-width content below the text, such as a list of next steps. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Column align="center" gap={isShort ? 'md' : 'xl'}>
        <IconCircle icon={icon} tone={tone} size={isShort ? 'md' : 'xl'} />
        <View style={styles.text}>
          <Typography role="heading" variant="title" align="center">
            {title}
          </Typography>
          {message !== undefined && (
            <Typography color="textSecondary" align="center">
              {message}
            </Typography>
          )}
        </View>
        {action && <PillButton isCompact {...action} />}
      </Column>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ isShort, spacing, textScale }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: isShort ? spacing.lg : spacing.xxl,
    paddingVertical: isShort ? spacing.sm : spacing.xl,
  },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH * textScale, gap: spacing.xs },
}));
