import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import type { ProjectedMessage } from '../../domain/outbox-messages';
import { useProfile } from '../../hooks/useProfile';
import { radii, spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';

const BUBBLE_COLORS = {
  incoming: { background: 'surface', foreground: 'text' },
  sent: { background: 'primary', foreground: 'onPrimary' },
  pending: { background: 'successTint', foreground: 'text' },
  rejected: { background: 'dangerTint', foreground: 'text' },
} as const;

interface MessageBubbleProps {
  message: ProjectedMessage;
  isIncoming: boolean;
}

export function MessageBubble({ message, isIncoming }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const { role } = useProfile();
  const navigation = useNavigation();
  const { background, foreground } =
    BUBBLE_COLORS[isIncoming ? 'incoming' : message.delivery_status];
  const jobId = message.job_id;

  return (
    <View
      style={[
        styles.bubble,
        isIncoming ? styles.incoming : styles.outgoing,
        { backgroundColor: colors[background] },
      ]}
    >
      {jobId !== null && (
        <IconText
          icon={Flag}
          text={t('visitQuery')}
          weight="bold"
          color={isIncoming ? 'warning' : foreground}
        />
      )}
      <Typography selectable color={foreground}>
        {message.body}
      </Typography>
      {jobId !== null && (
        <TextButton
          isCompact
          icon={CalendarDays}
          label={t('openJob')}
          color={isIncoming ? 'success' : foreground}
          style={styles.jobLink}
          onPress={() =>
            navigation.navigate(role === 'worker' ? 'JobDetail' : 'JobEditor', { jobId })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card + spacing.xxs,
  },
  incoming: { borderBottomStartRadius: spacing.xs },
  outgoing: { borderBottomEndRadius: spacing.xs },
  jobLink: { justifyContent: 'flex-start', marginBottom: -spacing.sm },
});
