import type { ReactNode } from 'react';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ApiImage } from '@/components/common/ApiImage';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, SPACE } from '@/constants';

import { useZoomGesture } from '../hooks/useZoomGesture';

export function ZoomableImage({ path, label }: { path: string; label: string }): ReactNode {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { gesture, zoomStyle, measureFrame } = useZoomGesture();

  if (status === 'failed') {
    return (
      <View style={styles.failure}>
        <Icon name="cloud-offline-outline" size={40} color="actionOnDark" />
        <StyledText color="textOnAction" isCentered>
          {"Couldn't load this image. Check your connection."}
        </StyledText>
        <Button label="Try again" variant="secondary" size="pill" onPress={() => setStatus('loading')} />
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={measureFrame} style={styles.frame}>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label="Loading"
            color={PALETTE.actionOnDark}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Animated.View style={[styles.fill, zoomStyle]}>
          <ApiImage
            path={path}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xxl },
});
