import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { capitalizeText } from '@domain/text';
import { Button } from '@/components/common/Button';
import { useToast } from '@/components/common/ToastContext';
import { SPACE } from '@/constants';
import { describeError } from '@/services/api/errorMessages';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatRelativeDay } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import type { Conversation, Message } from '../hooks/useConversation';
import { useLoadEarlierMessages } from '../hooks/useConversation';
import { AnsweredExchange } from './Exchange';

type MessageListProps = {
  ref: Ref<FlatList<Message>>;
  conversation: Conversation;
  /** Shown after the newest message. */
  openExchange: ReactElement | null;
};

/** Inverted, so that the newest message stays in view when the keyboard opens or earlier ones load. */
export function MessageList({
  ref,
  conversation: { messages, hasMore },
  openExchange,
}: MessageListProps): ReactNode {
  const { today, timezone } = useLocalDay();
  const showToast = useToast();
  const earlierMessages = useLoadEarlierMessages();

  /** Labels the first message of each day. A conversation that starts today needs no label. */
  function getDayLabel(message: Message, previousMessage: Message | undefined): string | null {
    const { date } = toDeviceLocalTime(message.createdAt, timezone);
    const previousDate = previousMessage
      ? toDeviceLocalTime(previousMessage.createdAt, timezone).date
      : today;
    return date === previousDate ? null : capitalizeText(formatRelativeDay(date, today));
  }

  function loadEarlierMessages(): void {
    earlierMessages.mutate(messages.at(-1)?.id, {
      onError: (error) => showToast({ message: describeError(error) }),
    });
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <AnsweredExchange message={item} dayLabel={getDayLabel(item, messages[index + 1])} />
      )}
      ListHeaderComponent={openExchange}
      ListFooterComponent={
        hasMore ? (
          <Button
            label="Show earlier questions"
            variant="plain"
            size="pill"
            isBusy={earlierMessages.isPending}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is upside down: this places a short conversation at the top, with padding above it.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.screen,
    paddingBottom: SPACE.md,
  },
});
