import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getMemberName } from '@domain/groupRecords';
import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { DetailList, DetailText } from '@/components/common/DetailList';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { PhotoStrip } from '@/features/photos/components/PhotoStrip';
import { usePhotoUploader } from '@/features/photos/hooks/usePhotoUploader';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatFullDate, formatRelativeDay, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { formatAge, getAgeDate, SEX_LABELS } from '../services/animalLabels';
import type { AnimalTabProps } from './AnimalTabFrame';
import { AnimalTabFrame } from './AnimalTabFrame';

export function ProfileTab({ animal, header }: AnimalTabProps): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today, timezone } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const { addPhotos } = usePhotoUploader();
  const { id: animalId, birthDate } = animal;
  const updateTime = toDeviceLocalTime(animal.updatedAt, timezone);
  const updateText = `Updated ${formatRelativeDay(updateTime.date, today)} at ${formatTime(updateTime.timeOfDay)}`;

  const footer = canEdit && (
    <Button
      label="Edit profile"
      icon="create-outline"
      variant="secondary"
      onPress={() => navigation.navigate('AnimalEdit', { animalId })}
    />
  );
  return (
    <AnimalTabFrame animal={animal} footer={footer} isScrollable>
      {header}
      <PhotoStrip
        animal={animal}
        getDraft={() => ({ purpose: 'photos', animalId })}
        onAdd={(files) => void addPhotos(animalId, files)}
      />
      <DetailText label={`About ${animal.name}`} text={animal.notes} />
      <DetailList
        details={[
          { label: 'Species', value: animal.species },
          { label: 'Breed', value: animal.breed },
          { label: 'Sex', value: SEX_LABELS[animal.sex] },
          {
            label: 'Born',
            value:
              birthDate &&
              joinDetails([
                formatFullDate(birthDate),
                formatAge(birthDate, getAgeDate(records, animalId, today)),
              ]),
          },
          { label: 'ID or tag', value: animal.tagId },
          { label: 'Location', value: animal.location },
        ]}
      />
      <CardList>
        <ListRow
          title="Full history"
          subtitle="Care, health, documents and notes"
          leading={<IconCircle icon="time-outline" />}
          hasChevron
          onPress={() => navigation.navigate('AnimalHistory', { animalId })}
        />
      </CardList>
      <StyledText variant="detail" color="textSecondary" isCentered>
        {updateText} by {getMemberName(records, animal.updatedBy)}
      </StyledText>
    </AnimalTabFrame>
  );
}
