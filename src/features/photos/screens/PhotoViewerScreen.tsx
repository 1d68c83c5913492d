import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';

import { joinDetails } from '@domain/text';
import { ViewerFrame } from '@/features/files/components/ViewerFrame';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { PhotoActions } from '../components/PhotoActions';
import { PhotoPager } from '../components/PhotoPager';

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{ animalId: string; photoId: string }>): ReactNode {
  const navigation = useNavigation();
  const animal = useGroupRecords().animals.get(route.params.animalId);
  const canEdit = usePermission('editRecords');
  const [selectedId, setSelectedId] = useState(route.params.photoId);
  const photoIds = animal?.photoIds ?? [];
  // A deleted photo gives way to the cover.
  const currentIndex = Math.max(0, photoIds.indexOf(selectedId));
  const photoId = photoIds[currentIndex];

  useEffect(() => {
    if (!photoId) navigation.goBack();
  }, [navigation, photoId]);
  if (!animal || !photoId) return null;

  return (
    <ViewerFrame
      title={joinDetails([`${currentIndex + 1} of ${photoIds.length}`, currentIndex === 0 && 'Cover'])}
    >
      <PhotoPager
        key={`pager/${photoIds.join()}`}
        animal={animal}
        currentIndex={currentIndex}
        onChange={setSelectedId}
      />
      {canEdit && <PhotoActions key={photoId} animal={animal} photoId={photoId} />}
    </ViewerFrame>
  );
}
