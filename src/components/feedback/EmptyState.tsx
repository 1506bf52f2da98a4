import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/sizes';
import type { Tone } from '../../themes/tones';
import { PillButton } from '../buttons/PillButton';
import type { IconComponent } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { Column } from '../layout/Column';
import { Typography } from '../texts/Typography';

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
  return (
    <View style={styles.container}>
      <Column align="center" gap="lg" style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size="xl" />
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

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  summary: { paddingHorizontal: spacing.lg },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
