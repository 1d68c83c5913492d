import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';

import type { Citation, CitationTarget } from '../services/citations';
import { resolveCitations } from '../services/citations';

const COLLAPSED_COUNT = 3;

function CitationRow({ citation }: { citation: Citation }): ReactNode {
  const navigation = useNavigation();
  const { title, subtitle, picture, target } = citation;

  function openTarget(destination: CitationTarget): void {
    switch (destination.screen) {
      case 'HealthEntryDetail':
        return navigation.navigate('HealthEntryDetail', { entryId: destination.entryId });
      case 'AnimalDetail':
        return navigation.navigate('AnimalDetail', { animalId: destination.animalId, tab: destination.tab });
      case 'RoutineDetail':
        return navigation.navigate('RoutineDetail', { routineId: destination.routineId });
    }
  }

  const content = (
    <>
      {'animal' in picture ? (
        <AnimalAvatar animal={picture.animal} size={METRICS.chip} />
      ) : (
        <IconCircle {...picture} />
      )}
      <View style={styles.text}>
        <StyledText
          variant={target ? 'controlStrong' : 'control'}
          color={target ? 'text' : 'textSecondary'}
          numberOfLines={2}
        >
          {title}
        </StyledText>
        {subtitle ? (
          <StyledText variant="detail" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </StyledText>
        ) : null}
      </View>
    </>
  );
  if (!target) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={joinDetails([title, subtitle])}
      onPress={() => openTarget(target)}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="checkboxBorder" />
    </Touchable>
  );
}

export function CitationList({ citedIds }: { citedIds: readonly string[] }): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { weightUnit } = useAccount().user;
  const [isExpanded, setIsExpanded] = useState(false);
  const citations = resolveCitations(citedIds, { records, today, weightUnit });
  const hiddenCount = isExpanded ? 0 : Math.max(0, citations.length - COLLAPSED_COUNT);

  return (
    <View style={styles.list}>
      <StyledText variant="label" color="textSecondary">
        From your records
      </StyledText>
      {citations.slice(0, citations.length - hiddenCount).map((citation) => (
        <CitationRow key={citation.id} citation={citation} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="plain"
          size="pill"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingBottom: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.input + 2,
    backgroundColor: PALETTE.page,
  },
  text: { flex: 1 },
});
