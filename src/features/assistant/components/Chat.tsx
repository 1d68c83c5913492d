import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList, TextInput } from 'react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/common/BlankState';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { ToastClearance } from '@/components/common/ToastClearance';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import { describeError } from '@/services/api/errorMessages';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroup, usePermission } from '@/services/session/GroupContext';
import { useGroupRecords, useIsOffline } from '@/services/sync/hooks';

import { useAskQuestion } from '../hooks/useAskQuestion';
import type { Conversation, Message } from '../hooks/useConversation';
import { ASSISTANT_ERROR_MESSAGES, LIMIT_MESSAGE, OFFLINE_MESSAGE } from '../services/assistantMessages';
import { listSuggestedQuestions } from '../services/suggestions';
import { OpenExchange } from './Exchange';
import { MessageList } from './MessageList';
import { QuestionField } from './QuestionField';

function EmptyChat({ hasAnimals }: { hasAnimals: boolean }): ReactNode {
  const navigation = useNavigation();
  const { groupName } = useGroup();
  const canAddAnimal = usePermission('editRecords');
  const addAction = { label: 'Add an animal', onPress: () => navigation.navigate('AnimalEdit', {}) };
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={screenStyles.scrollContent}>
      {hasAnimals ? (
        <BlankState
          title="Just ask"
          message="Doses, vaccines, weights or daily care: every answer links to its records."
        />
      ) : (
        <BlankState
          title="Nothing to ask about yet"
          message={`Answers come from the records at ${groupName}, which has no animals so far.`}
          action={canAddAnimal ? addAction : undefined}
        />
      )}
    </ScrollView>
  );
}

export function Chat({ conversation }: { conversation: Conversation }): ReactNode {
  const { createId } = useDevice();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const isOffline = useIsOffline();
  const request = useAskQuestion(conversation.timeoutMs);
  const [draft, setDraft] = useState('');
  const listRef = useRef<FlatList<Message>>(null);
  const inputRef = useRef<TextInput>(null);
  const suggestions = useMemo(() => listSuggestedQuestions(records, today), [records, today]);

  // A refresh can deliver the answer to a request that failed on the way back.
  const isAnswered = conversation.messages.some(({ id }) => id === request.variables?.id);
  const resetRequest = request.reset;
  useEffect(() => {
    if (isAnswered) resetRequest();
  }, [isAnswered, resetRequest]);

  const openQuestion = isAnswered ? undefined : request.variables;
  const errorMessage =
    openQuestion && request.error ? describeError(request.error, ASSISTANT_ERROR_MESSAGES) : null;
  const isAtLimit = conversation.remainingQuestionCount === 0 && !request.isPending;
  const blockedMessage = (isOffline && OFFLINE_MESSAGE) || (isAtLimit && LIMIT_MESSAGE);
  const canSend = !blockedMessage && !request.isPending;
  const visibleSuggestions = suggestions.filter(
    (question) => question !== conversation.messages[0]?.question,
  );

  function askQuestion(question: string): void {
    request.mutate({ id: createId(), question });
    setDraft('');
    inputRef.current?.blur();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function editQuestion(question: string): void {
    request.reset();
    setDraft(question);
    inputRef.current?.focus();
  }

  const openExchange = openQuestion && (
    <OpenExchange
      question={openQuestion.question}
      errorMessage={errorMessage}
      onRetry={() => request.mutate(openQuestion)}
      onEdit={() => editQuestion(openQuestion.question)}
    />
  );

  return (
    <>
      {conversation.messages.length > 0 || openExchange ? (
        <MessageList ref={listRef} conversation={conversation} openExchange={openExchange ?? null} />
      ) : (
        <EmptyChat hasAnimals={records.animals.size > 0} />
      )}
      <View style={styles.composer}>
        <ToastClearance />
        {blockedMessage && blockedMessage !== errorMessage ? (
          <Notice icon={isOffline ? 'cloud-offline-outline' : 'moon-outline'} message={blockedMessage} />
        ) : null}
        {canSend && !openQuestion && !draft && visibleSuggestions.length > 0 && (
          <ChipGroup layout="scroll">
            {visibleSuggestions.map((question) => (
              <Chip key={question} label={question} onPress={() => askQuestion(question)} />
            ))}
          </ChipGroup>
        )}
        <QuestionField
          ref={inputRef}
          value={draft}
          onChange={setDraft}
          canSend={canSend}
          onSend={askQuestion}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
});
