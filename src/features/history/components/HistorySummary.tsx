import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpenArchivePeriod } from '@domain/animals';
import type { DateString } from '@domain/dates';
import { listByAnimal } from '@domain/groupRecords';
import type { Animal } from '@domain/records';
import { formatCount } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, RADII, SPACE } from '@/constants';
import { UnarchiveButton } from '@/features/archive/components/UnarchiveButton';
import { describePeriod, getPeriodDetails } from '@/features/archive/services/archiveLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroup } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { createDateFormatter } from '@/utils/dateFormat';
import { useIsCompact } from '@/utils/useIsCompact';

import type { CareHistory } from '../hooks/useCareHistory';
import { countDaysInCare } from '../services/timelineLabels';

const formatShortMonthAndYear = createDateFormatter({ month: 'short', year: 'numeric' });

type HistorySummaryProps = {
  animal: Animal;
  care: CareHistory;
  /** The date of the animal's earliest record. */
  firstDate: DateString;
};

export function HistorySummary({ animal, care, firstDate }: HistorySummaryProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { groupType } = useGroup();
  const isCompact = useIsCompact();
  const period = getOpenArchivePeriod(records, animal.id);
  const isMuted = period !== undefined && getPeriodDetails(period).tone === 'neutral';
  const archivedTone = isMuted ? 'plain' : 'cream';
  const dayCount = countDaysInCare(listByAnimal(records.archivePeriods, animal.id), firstDate, today);
  const totals = [
    {
      count: care.doneCount,
      suffix: care.isDoneCountExact ? '' : '+',
      singular: 'care task',
      plural: 'care tasks',
    },
    {
      count: listByAnimal(records.healthEntries, animal.id).length,
      singular: 'health entry',
      plural: 'health entries',
    },
    { count: listByAnimal(records.documents, animal.id).length, singular: 'document', plural: 'documents' },
  ];

  return (
    <Card tone={period ? archivedTone : 'periwinkle'} style={styles.card}>
      <View style={styles.identity}>
        <AnimalAvatar animal={animal} size={54} ringWidth={3} />
        <View style={styles.text}>
          <StyledText variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {period ? describePeriod(period, today) : animal.name}
          </StyledText>
          <StyledText
            variant="detail"
            color={period && !isMuted ? 'warning' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
          >
            {/* Only a rescue's records start on arrival. A pet may have lived at home for years before its first one. */}
            {groupType === 'rescue' && dayCount > 0
              ? `With you for ${formatCount(dayCount, 'day')}`
              : `Records since ${formatShortMonthAndYear(firstDate)}`}
          </StyledText>
        </View>
        {period && period.reason !== 'died' && (
          <View style={isCompact && styles.fullWidth}>
            <UnarchiveButton animal={animal} />
          </View>
        )}
      </View>
      <View style={styles.totals}>
        {totals.map(({ count, suffix = '', singular, plural }) => (
          <View key={singular} accessible style={[styles.total, isMuted && styles.mutedTotal]}>
            <StyledText variant="cardTitle">{`${count}${suffix}`}</StyledText>
            <StyledText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {count === 1 ? singular : plural}
            </StyledText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: SPACE.md },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  fullWidth: { width: '100%' },
  totals: { flexDirection: 'row', gap: SPACE.sm },
  total: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.input,
    backgroundColor: PALETTE.card,
  },
  mutedTotal: { backgroundColor: PALETTE.page },
});
