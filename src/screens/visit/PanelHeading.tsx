import type { ReactElement } from 'react';

import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import type { IconComponent } from '../../components/icons/Icon';
import { IconCircle } from '../../components/icons/IconCircle';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import type { Tone } from '../../themes/tones';

interface PanelHeadingProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

/** Announces `title` to screen readers whenever it changes. */
export function PanelHeading({ icon, tone, title, message }: PanelHeadingProps): ReactElement {
  useAnnouncement(title);

  return (
    <Row gap="md" align="flex-start">
      <IconCircle icon={icon} tone={tone} />
      <Column isFlexible>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {message}
        </Typography>
      </Column>
    </Row>
  );
}
