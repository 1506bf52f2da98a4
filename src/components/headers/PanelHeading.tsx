import type { ReactElement } from 'react';

import { useTheme } from '../../themes/theme-context';
import type { Tone } from '../../themes/tones';
import { useAnnouncement } from '../feedback/useAnnouncement';
import type { IconComponent } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Typography } from '../texts/Typography';

interface PanelHeadingProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

/** Announces `title` to screen readers whenever it changes. */
export function PanelHeading({ icon, tone, title, message }: PanelHeadingProps): ReactElement {
  const { isNarrow, isShort } = useTheme();
  useAnnouncement(title);

  return (
    <Row gap="md" align="flex-start">
      {!isNarrow && <IconCircle icon={icon} tone={tone} />}
      <Column isFlexible>
        <Typography role="heading" variant={isShort ? 'heading' : 'title'}>
          {title}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {message}
        </Typography>
      </Column>
    </Row>
  );
}
