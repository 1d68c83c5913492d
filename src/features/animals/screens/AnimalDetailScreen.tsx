import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { PillTabs } from '@/components/common/PillTabs';
import { StyledText } from '@/components/common/StyledText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { SPACE } from '@/constants';
import { ArchiveBanner } from '@/features/archive/components/ArchiveBanner';
import { DocumentsTab } from '@/features/documents/components/DocumentsTab';
import { HealthTab } from '@/features/health/components/HealthTab';
import { NotesTab } from '@/features/notes/components/NotesTab';
import { CareTab } from '@/features/routines/components/CareTab';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { ProfileTab } from '../components/ProfileTab';
import { formatAge, getAgeDate, SEX_LABELS } from '../services/animalLabels';

const LONG_NAME_LENGTH = 16;

const TABS = {
  Profile: ProfileTab,
  Health: HealthTab,
  Care: CareTab,
  Documents: DocumentsTab,
  Notes: NotesTab,
};

export type AnimalTabName = keyof typeof TABS;

const TAB_OPTIONS = (Object.keys(TABS) as AnimalTabName[]).map((name) => ({ value: name, label: name }));

export function AnimalDetailScreen({
  route,
}: StaticScreenProps<{ animalId: string; tab?: AnimalTabName }>): ReactNode {
  const records = useGroupRecords();
  const animal = records.animals.get(route.params.animalId);
  const { today } = useLocalDay();
  const [tabName, setTabName] = useState(route.params.tab ?? 'Profile');
  if (!animal) return <MissingRecordScreen recordName="animal" />;

  const header = (
    <View style={styles.header}>
      <View style={styles.identity}>
        <AnimalAvatar animal={animal} size={84} ringWidth={3} />
        <View style={styles.names}>
          <StyledText
            role="heading"
            variant={animal.name.length > LONG_NAME_LENGTH ? 'sheetTitle' : 'screenTitle'}
            maxFontSizeMultiplier={1.3}
          >
            {animal.name}
          </StyledText>
          <StyledText variant="control" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {joinDetails([
              animal.breed ?? animal.species,
              animal.sex !== 'unknown' && SEX_LABELS[animal.sex],
              animal.birthDate && formatAge(animal.birthDate, getAgeDate(records, animal.id, today)),
            ])}
          </StyledText>
        </View>
      </View>
      <ArchiveBanner animal={animal} />
      <PillTabs options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
    </View>
  );
  const Tab = TABS[tabName];
  return <Tab animal={animal} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  names: { flex: 1 },
});
