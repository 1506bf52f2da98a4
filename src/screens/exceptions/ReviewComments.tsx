import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { FlaggedEvent } from '../../services/api/generated/types.gen';
import type { ColorName } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme-context';

/** The coordinator's latest comment, and the worker's reply to a query. */
export function ReviewComments({ event }: { event: FlaggedEvent }): ReactElement {
  const { t } = useTranslation('exceptions');
  const { formatDayAndTime } = useFormatters();
  const { review_comment: comment, latest_reply: reply } = event;
  const isQueried = event.review === 'queried';

  return (
    <>
      {isQueried && comment !== null && (
        <Quotation color="textSecondary" heading={t('comments.queried')} body={comment} />
      )}
      {isQueried && reply === null && <IconText icon={Clock} text={t('comments.awaitingReply')} />}
      {reply !== null && (
        <Quotation
          color="info"
          heading={t('comments.reply', {
            worker: event.worker_name,
            time: formatDayAndTime(reply.occurred_at),
          })}
          body={reply.body}
        />
      )}
      {!isQueried && comment !== null && (
        <Quotation color="success" heading={t('comments.accepted')} body={comment} />
      )}
    </>
  );
}

interface QuotationProps {
  heading: string;
  body: string;
  color: ColorName;
}

function Quotation({ heading, body, color }: QuotationProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.quotation, { borderColor: colors[color] }]}>
      <Typography variant="caption" weight="bold" color={color}>
        {heading}
      </Typography>
      <Typography>{body}</Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  quotation: { paddingStart: spacing.md, borderStartWidth: sizes.outline },
}));
