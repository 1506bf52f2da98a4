import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProfile } from '../../hooks/useProfile';
import { useThread } from '../../hooks/useThread';
import { LoadErrorState } from '../common/LoadErrorState';
import type { ConversationRow } from './conversation-rows';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { useReadMarker } from './useReadMarker';

interface ConversationProps {
  workerId: string;
  header: ReactNode;
}

export function Conversation({ workerId, header }: ConversationProps): ReactElement {
  const { t } = useTranslation('messages');
  const { role } = useProfile();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollProps = useListProps();
  const listRef = useRef<FlatList<ConversationRow>>(null);
  const thread = useThread(workerId);
  const { messages, isLoading, error, refetch } = thread;
  useReadMarker(workerId, messages, !isLoading && !error);

  function renderContent(): ReactElement {
    if (messages.length > 0) {
      return (
        <MessageList
          ref={listRef}
          messages={messages}
          isLoadingOlder={isLoading || thread.isLoadingOlderPage}
          hasLoadError={Boolean(error ?? thread.olderPageError)}
          onLoadOlder={error ? refetch : thread.loadOlderPage}
        />
      );
    }
    if (isLoading) {
      return <ConversationSkeleton />;
    }
    return (
      <ScrollView {...scrollProps}>
        {error ? (
          <LoadErrorState error={error} onRetry={refetch} />
        ) : (
          <EmptyState icon={MessageCircle} title={t('empty.title')} message={t(`empty.${role}`)} />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen
      header={header}
      // Above the keyboard of a small phone, the banner would leave no room for a message.
      banner={isOffline && !isKeyboardVisible && <Banner message={t('offline')} />}
      footer={
        <MessageComposer
          workerId={workerId}
          onSend={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
