import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';

export type Consequence = { icon: IconName; text: string; isLoss?: boolean };

/** What follows from an action, one line each. */
export function ConsequenceList({ items }: { items: (Consequence | false)[] }): ReactNode {
  return (
    <Card tone="muted">
      {items.map(
        (item) =>
          item && (
            <View key={item.text} style={styles.row}>
              <Icon name={item.icon} color={item.isLoss ? 'danger' : 'action'} />
              <StyledText variant="control" style={styles.text}>
                {item.text}
              </StyledText>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.md }, text: { flex: 1 } });
