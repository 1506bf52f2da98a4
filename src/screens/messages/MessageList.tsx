import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { Column } from '../../components/layout/Column';
import { Typography } from '../../components/texts/Typography';
import type { ProjectedMessage } from '../../domain/outbox-messages';
import { spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import { buildConversationRows, type ConversationRow } from './conversation-rows';
import { MessageRow } from './MessageRow';

// A new message scrolls into view only if the reader is already at the end of the thread.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  /** Oldest first. */
  messages: ProjectedMessage[];
  isLoadingOlder: boolean;
  hasLoadError: boolean;
  onLoadOlder(): void;
  ref: Ref<FlatList<ConversationRow>>;
}

const renderRow: ListRenderItem<ConversationRow> = ({ item }) => <MessageRow {...item} />;

export function MessageList({
  messages,
  isLoadingOlder,
  hasLoadError,
  onLoadOlder,
  ref,
}: MessageListProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { colors } = useTheme();
  const rows = useMemo(() => buildConversationRows(messages).reverse(), [messages]);

  return (
    <FlatList
      ref={ref}
      inverted
      data={rows}
      keyExtractor={row => row.message.client_msg_id}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // Android's default makes the text of later rows unselectable.
      removeClippedSubviews={false}
      onEndReached={hasLoadError ? undefined : onLoadOlder}
      ListFooterComponent={
        <Column align="center">
          {isLoadingOlder && (
            <ActivityIndicator aria-label={t('olderPage.loading')} color={colors.textSecondary} />
          )}
          {hasLoadError && !isLoadingOlder && (
            <>
              <Typography variant="label" color="textSecondary" align="center">
                {t('olderPage.failed')}
              </Typography>
              <TextButton isCompact label={t('common:actions.tryAgain')} onPress={onLoadOlder} />
            </>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
