import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BlankState } from '@/components/common/BlankState';
import { LoadingState } from '@/components/layout/LoadingScreen';
import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { describeError } from '@/services/api/errorMessages';
import { useAccount, useSession } from '@/services/session/SessionContext';
import { useIsOffline } from '@/services/sync/hooks';

import { AssistantActions } from '../components/AssistantActions';
import { Chat } from '../components/Chat';
import { ConsentPrompt } from '../components/ConsentPrompt';
import { useConversation } from '../hooks/useConversation';
import { ASSISTANT_ERROR_MESSAGES, OFFLINE_MESSAGE } from '../services/assistantMessages';

export function AssistantScreen(): ReactNode {
  const { engine } = useSession();
  const { hasAssistantConsent } = useAccount().user;
  const isOffline = useIsOffline();
  const { data: conversation, error, refetch } = useConversation();

  if (!conversation) {
    const failure = {
      title: "Couldn't open the assistant",
      message: isOffline ? OFFLINE_MESSAGE : describeError(error, ASSISTANT_ERROR_MESSAGES),
      onRetry: () => (isOffline ? engine.start() : void refetch()),
    };
    return (
      <TabScreenFrame title="Assistant" isScrollable>
        <LoadingState failure={isOffline || error ? failure : undefined} />
      </TabScreenFrame>
    );
  }
  if (!conversation.isConfigured) {
    return (
      <TabScreenFrame title="Assistant" isScrollable>
        <BlankState
          icon="chatbubble-ellipses-outline"
          title="The assistant is not set up"
          message="Whoever runs your Tendfold server can connect it to an AI service. Everything else works without it."
        />
      </TabScreenFrame>
    );
  }
  if (!hasAssistantConsent) {
    return (
      <TabScreenFrame title="Assistant">
        <ConsentPrompt />
      </TabScreenFrame>
    );
  }
  // This view spans from the top of the window to the tab bar, so its padding needs no offset.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabScreenFrame title="Assistant" actions={<AssistantActions conversation={conversation} />}>
        <Chat conversation={conversation} />
      </TabScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
