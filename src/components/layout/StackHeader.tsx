import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { METRICS, SPACE } from '@/constants';

type StackHeaderProps = { title?: string; action?: ReactNode };

export function StackHeader({ title, action }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" size={26} onPress={() => navigation.goBack()} />
      <StyledText
        role={title ? 'heading' : undefined}
        variant="cardTitle"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </StyledText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  title: { flex: 1 },
  action: { minWidth: METRICS.touchTarget },
});
