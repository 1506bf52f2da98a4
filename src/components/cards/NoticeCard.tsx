import type { ReactElement, ReactNode } from 'react';

import { type Tone, TONE_COLORS } from '../../themes/tones';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon, type IconComponent } from '../icons/Icon';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Typography } from '../texts/Typography';
import { Card } from './Card';

interface NoticeCardProps {
  icon: IconComponent;
  tone?: Tone;
  title?: string;
  message?: string;
  /** Announces the text to screen readers when it appears, as a form error needs. */
  isAlert?: boolean;
  trailing?: ReactNode;
  onPress?(): void;
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  tone = 'info',
  title,
  message,
  isAlert = false,
  trailing,
  onPress,
  children,
}: NoticeCardProps): ReactElement {
  const { foreground } = TONE_COLORS[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <Card tone={tone} role={isAlert ? 'alert' : undefined} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon} color={foreground} />
        <Column isFlexible gap="xxs">
          {title !== undefined && (
            <Typography variant="label" weight="bold" color={foreground}>
              {title}
            </Typography>
          )}
          {message !== undefined && (
            <Typography variant={isAlert ? 'label' : 'body'}>{message}</Typography>
          )}
          {children}
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
