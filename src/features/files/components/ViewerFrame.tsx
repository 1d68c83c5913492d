import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { METRICS, PALETTE, SPACE } from '@/constants';

type ViewerFrameProps = { title: string; action?: ReactNode; children: ReactNode };

/** A dark, full-screen frame for looking at an image. */
export function ViewerFrame({ title, action, children }: ViewerFrameProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon="close" label="Close" color="textOnAction" onPress={() => navigation.goBack()} />
        <StyledText
          role="heading"
          variant="cardTitle"
          color="textOnAction"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </StyledText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTE.text },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  title: { flex: 1 },
  action: { minWidth: METRICS.touchTarget },
});
