import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import type { ColorName } from '@/constants';
import { SPACE } from '@/constants';

import type { EffectLine } from '../services/effectLabels';

type EffectListProps = { lines: EffectLine[]; iconColor?: ColorName };

/** States what an action will do, before the user confirms it. */
export function EffectList({ lines, iconColor = 'action' }: EffectListProps): ReactNode {
  return (
    <Card tone="muted">
      {lines.map(({ icon, text, detail }) => (
        <View key={icon} accessible style={styles.line}>
          <Icon name={icon} color={iconColor} />
          <View style={styles.text}>
            <StyledText variant="control">{text}</StyledText>
            {detail ? (
              <StyledText variant="detail" color="textSecondary">
                {detail}
              </StyledText>
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: SPACE.md }, text: { flex: 1 } });
