import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { ASSISTANT_LIMITS } from '@domain/assistant';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { TextField } from '@/components/form/TextField';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { createTextSchema } from '@/utils/formSchemas';
import { useIsCompact } from '@/utils/useIsCompact';

const questionSchema = createTextSchema(ASSISTANT_LIMITS.questionLength);

type QuestionFieldProps = {
  ref: Ref<TextInput>;
  value: string;
  onChange: (value: string) => void;
  /** Typing stays possible while a question cannot be sent. */
  canSend: boolean;
  onSend: (question: string) => void;
};

export function QuestionField({ ref, value, onChange, canSend, onSend }: QuestionFieldProps): ReactNode {
  const isCompact = useIsCompact();
  const { data: question, error } = questionSchema.safeParse(value);

  function sendQuestion(): void {
    if (canSend && question) onSend(question);
  }

  return (
    <TextField
      ref={ref}
      label="Your question"
      isLabelHidden
      placeholder={isCompact ? 'Ask a question' : 'Ask about your animals'}
      value={value}
      onChangeText={onChange}
      error={error?.issues[0]?.message}
      returnKeyType="send"
      submitBehavior="submit"
      onSubmitEditing={sendQuestion}
      boxStyle={styles.box}
      trailing={
        <Touchable aria-label="Send" disabled={!canSend || !question} onPress={sendQuestion}>
          <View style={styles.sendButton}>
            <Icon name="arrow-up" size={22} color="textOnAction" />
          </View>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: METRICS.input / 2, paddingRight: SPACE.xs, gap: 0 },
  sendButton: {
    width: 40,
    height: 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: PALETTE.action,
  },
});
