import type { ReactNode } from 'react';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Animal } from '@domain/records';
import { ApiImage } from '@/components/common/ApiImage';
import { Touchable } from '@/components/common/Touchable';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { ZoomableImage } from '@/features/files/components/ZoomableImage';
import { getPhotoPath } from '@/services/api/filePaths';

type PhotoPagerProps = { animal: Animal; currentIndex: number; onChange: (photoId: string) => void };

/** Key it by the photo order, which makes it scroll back to `currentIndex` after a change. */
export function PhotoPager({ animal, currentIndex, onChange }: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const scrollToPage = (index: number): void =>
    pagerRef.current?.scrollTo({ x: index * width, animated: false });

  function selectPage(index: number): void {
    const photoId = animal.photoIds[index];
    if (photoId) onChange(photoId);
  }

  return (
    <>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollToPage(currentIndex)}
        onMomentumScrollEnd={({ nativeEvent }) => selectPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {animal.photoIds.map((photoId, index) => (
          <View key={photoId} style={{ width, height: '100%' }}>
            {/* Only the neighbours are mounted, to bound the memory of decoded images. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <ZoomableImage
                path={getPhotoPath(animal.id, photoId, 'full')}
                label={`Photo ${index + 1} of ${animal.name}`}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.thumbnails}>
        {animal.photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            role="radio"
            aria-label={`Photo ${index + 1}`}
            aria-checked={index === currentIndex}
            onPress={() => {
              scrollToPage(index);
              selectPage(index);
            }}
            style={[styles.thumbnail, index === currentIndex && styles.currentThumbnail]}
          >
            <ApiImage path={getPhotoPath(animal.id, photoId, 'thumbnail')} style={styles.thumbnailImage} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.lg,
  },
  thumbnail: {
    padding: SPACE.xxs,
    borderWidth: 2,
    borderRadius: RADII.input,
    borderColor: PALETTE.transparent,
  },
  currentThumbnail: { borderColor: PALETTE.actionOnDark },
  thumbnailImage: {
    width: METRICS.avatar,
    height: METRICS.avatar,
    borderRadius: SPACE.sm,
    backgroundColor: PALETTE.textSecondary,
  },
});
