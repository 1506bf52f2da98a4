import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/badges/Avatar';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useProfile } from '../../hooks/useProfile';
import { useTheme } from '../../themes/theme-context';

/** With less room than this, at the regular text size, the name moves below the avatar. */
const MIN_TEXT_WIDTH = 160;

export function ProfileSummary(): ReactElement {
  const { t } = useTranslation('settings');
  const { display_name, organisation_name, role } = useProfile();
  const minWidth = MIN_TEXT_WIDTH * useTheme().textScale;

  return (
    <Row isWrapping gap="md">
      <Avatar name={display_name} size="lg" />
      <Column isFlexible style={{ minWidth }}>
        <Typography variant="title">{display_name}</Typography>
        <Typography variant="label" color="textSecondary">
          {t(`roles.${role}`, { organisation: organisation_name })}
        </Typography>
      </Column>
    </Row>
  );
}
