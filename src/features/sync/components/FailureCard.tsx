import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { useToast } from '@/components/common/ToastContext';
import { PALETTE, RADII, SPACE } from '@/constants';

import { useOriginText } from '../hooks/useOriginText';
import type { Failure } from '../services/syncLabels';

type FailureCardProps = { failure: Failure; onRetry: () => void; onDiscard: () => void };

export function FailureCard({ failure, onRetry, onDiscard }: FailureCardProps): ReactNode {
  const { title, text, reason, origin } = failure;
  const originText = useOriginText(origin);
  const showToast = useToast();

  async function copyText(): Promise<void> {
    if (await setStringAsync(text)) showToast({ message: 'Text copied' });
  }

  return (
    <Card style={styles.card}>
      <View>
        <StyledText variant="bodyStrong">{title}</StyledText>
        {originText ? (
          <StyledText variant="detail" color="textSecondary">
            {originText}
          </StyledText>
        ) : null}
      </View>
      {text ? (
        <View style={styles.quote}>
          <StyledText selectable style={styles.quotedText}>
            {text}
          </StyledText>
          <IconButton
            icon="copy-outline"
            label="Copy text"
            size={19}
            color="action"
            onPress={() => void copyText()}
          />
        </View>
      ) : null}
      <View style={styles.reason}>
        <Icon name="alert-circle" size={18} color="danger" />
        <StyledText variant="detailMedium" color="danger" style={styles.reasonText}>
          {reason}
        </StyledText>
      </View>
      <View style={styles.actions}>
        {origin && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry: ${title}`}
            icon="refresh"
            size="pill"
            variant="secondary"
            onPress={onRetry}
          />
        )}
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${title}`}
          size="pill"
          variant="outline"
          onPress={onDiscard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingBottom: SPACE.md },
  quote: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADII.input,
    backgroundColor: PALETTE.page,
  },
  quotedText: { flex: 1, paddingLeft: SPACE.md, paddingVertical: 11 },
  reason: { flexDirection: 'row', gap: 6 },
  reasonText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
