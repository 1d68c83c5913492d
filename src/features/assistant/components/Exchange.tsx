import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, SPACE } from '@/constants';

import type { Message } from '../hooks/useConversation';
import { QuestionBubble, ReplyBubble } from './Bubbles';
import { CitationList } from './CitationList';

type AnsweredExchangeProps = { message: Message; dayLabel: string | null };

export function AnsweredExchange({ message, dayLabel }: AnsweredExchangeProps): ReactNode {
  const hasCitations = message.citedRecordIds.length > 0;
  return (
    <View style={styles.exchange}>
      {dayLabel ? (
        <StyledText variant="caption" color="textSecondary" isCentered>
          {dayLabel}
        </StyledText>
      ) : null}
      <QuestionBubble question={message.question} />
      <ReplyBubble style={hasCitations && styles.wide}>
        <StyledText selectable>{message.answer}</StyledText>
        {hasCitations && <CitationList citedIds={message.citedRecordIds} />}
        {message.hasOmittedRecords && (
          <View style={styles.row}>
            <Icon name="information-circle-outline" size={17} color="textSecondary" />
            <StyledText variant="detail" color="textSecondary" style={styles.shrinking}>
              Some records were left out. The ones closest to your question were read first.
            </StyledText>
          </View>
        )}
      </ReplyBubble>
    </View>
  );
}

type OpenExchangeProps = {
  question: string;
  /** Null while the answer is awaited. */
  errorMessage: string | null;
  onRetry: () => void;
  onEdit: () => void;
};

/** A question that is waiting for its answer, or that failed. */
export function OpenExchange({ question, errorMessage, onRetry, onEdit }: OpenExchangeProps): ReactNode {
  return (
    <View style={styles.exchange}>
      <QuestionBubble question={question} />
      {errorMessage ? (
        <ReplyBubble style={styles.failed}>
          <StyledText role="alert" aria-live="polite" color="danger">
            {errorMessage}
          </StyledText>
          <View style={[styles.row, styles.wrapping]}>
            <Button label="Retry" icon="refresh" size="pill" onPress={onRetry} />
            <Button label="Edit question" variant="outline" size="pill" onPress={onEdit} />
          </View>
        </ReplyBubble>
      ) : (
        <ReplyBubble>
          <View aria-live="polite" style={styles.row}>
            <ActivityIndicator aria-hidden color={PALETTE.action} />
            <StyledText color="textSecondary" style={styles.shrinking}>
              Reading your records…
            </StyledText>
          </View>
        </ReplyBubble>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACE.md, paddingBottom: SPACE.md },
  wide: { width: '100%' },
  failed: { backgroundColor: PALETTE.dangerCard, borderColor: PALETTE.dangerBorder },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrapping: { flexWrap: 'wrap', rowGap: SPACE.xs },
  shrinking: { flexShrink: 1 },
});
