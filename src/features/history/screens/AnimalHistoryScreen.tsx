import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { ShareRecordButton } from '@/features/exports/components/ShareRecordButton';
import { useGroupRecords } from '@/services/sync/hooks';

import { AnimalTimeline } from '../components/AnimalTimeline';

export function AnimalHistoryScreen({ route }: StaticScreenProps<{ animalId: string }>): ReactNode {
  const animal = useGroupRecords().animals.get(route.params.animalId);
  if (!animal) return <MissingRecordScreen recordName="animal" />;
  return (
    <ScreenFrame
      header={<StackHeader title={`${animal.name}'s history`} />}
      footer={<ShareRecordButton animal={animal} />}
    >
      <AnimalTimeline animal={animal} />
    </ScreenFrame>
  );
}
