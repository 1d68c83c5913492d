import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/common/ApiImage';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';

const TILE_SIZE = 104;

type StoredPhotoTileProps = { path: string; position: number; onPress: () => void };

export function StoredPhotoTile({ path, position, onPress }: StoredPhotoTileProps): ReactNode {
  return (
    <Touchable aria-label={`Open photo ${position}`} onPress={onPress} style={styles.tile}>
      <Icon name="image-outline" size={28} color="periwinkle" />
      <ApiImage path={path} style={StyleSheet.absoluteFill} />
      {position === 1 && (
        <View style={styles.badge}>
          <Badge label="Cover" />
        </View>
      )}
    </Touchable>
  );
}

type LocalPhotoTileProps = { uri: string; status: 'chosen' | 'uploading' | 'failed'; onRemove: () => void };

export function LocalPhotoTile({ uri, status, onRemove }: LocalPhotoTileProps): ReactNode {
  return (
    <View style={styles.tile}>
      <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {status === 'uploading' ? (
        <ActivityIndicator aria-label="Uploading photo" color={PALETTE.card} style={styles.progress} />
      ) : (
        <Touchable aria-label="Remove photo" onPress={onRemove} style={styles.remove}>
          <IconCircle icon="close" tone="neutral" size={28} />
        </Touchable>
      )}
      {status === 'failed' && (
        <View style={styles.badge}>
          <Badge label="Not sent" tone="danger" />
        </View>
      )}
    </View>
  );
}

/** Fills the row while the animal has no photos. */
export function AddPhotoTile({ isWide, onPress }: { isWide: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label="Add photos"
      onPress={onPress}
      style={[styles.tile, styles.add, isWide && styles.wide]}
    >
      <Icon name="camera-outline" size={24} color="action" />
      <StyledText variant="label" color="action" isCentered maxFontSizeMultiplier={1.3}>
        Add photos
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: PALETTE.periwinkleFaint,
    overflow: 'hidden',
  },
  add: { gap: SPACE.xs, borderWidth: 1, borderStyle: 'dashed', borderColor: PALETTE.periwinkle },
  wide: { width: '100%', height: METRICS.button, flexDirection: 'row', gap: SPACE.sm },
  badge: { position: 'absolute', left: 6, bottom: 6 },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  progress: { position: 'absolute', inset: 0, backgroundColor: PALETTE.backdrop },
});
