import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeText, joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesBubble } from '@/components/common/SpeciesBubble';
import { StyledText } from '@/components/common/StyledText';
import { AVATAR_COLORS, SIZE, SPACING } from '@/constants';
import { SEX_LABELS } from '@/features/animals/services/animalLabels';
import { formatFullDate } from '@/utils/dateFormat';

import type { ImportColumn, ImportRow } from '../services/importDraft';
import { describeProblem } from '../services/importLabels';

function describeRow({ animal, archivePeriod, existingName, status }: ImportRow): string {
  if (existingName && existingName !== animal.name) return `Already here as ${existingName}`;
  return joinDetails([
    animal.species,
    animal.breed,
    animal.sex !== 'unknown' && SEX_LABELS[animal.sex],
    animal.tagId && `Tag ${animal.tagId}`,
    animal.birthDate && `Born ${formatFullDate(animal.birthDate)}`,
    status === 'new' && archivePeriod && `Archived ${formatFullDate(archivePeriod.startDate)}`,
  ]);
}

function RowBadge({ row }: { row: ImportRow }): ReactNode {
  if (row.status === 'invalid') return <Badge tone="danger" label="Left out" />;
  return <Badge tone="neutral" label={capitalizeText(row.archivePeriod?.reason ?? 'archived')} />;
}

export function PreviewRow({
  row,
  columns,
}: {
  row: ImportRow;
  columns: readonly ImportColumn[];
}): ReactNode {
  const isInvalid = row.status === 'invalid';
  const problemColor = isInvalid ? 'danger' : 'warning';
  const hasBadge = isInvalid || (row.status === 'new' && row.archivePeriod !== null);
  return (
    <View>
      <ListRow
        title={row.animal.name || 'No name'}
        subtitle={describeRow(row)}
        leading={
          <SpeciesBubble
            species={row.animal.species}
            size={SIZE.avatar}
            color={AVATAR_COLORS[row.rowNumber % AVATAR_COLORS.length] ?? 'creamStrong'}
          />
        }
        badge={hasBadge && <RowBadge row={row} />}
      />
      {(isInvalid ? row.validationErrors : row.warnings).map((problem, index) => (
        <View key={index} style={styles.problem}>
          <Icon
            name={isInvalid ? 'alert-circle-outline' : 'information-circle-outline'}
            size={18}
            color={problemColor}
          />
          <StyledText variant="detailMedium" color={problemColor} style={styles.problemText}>
            {describeProblem(problem, columns)}
          </StyledText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: SPACING.md },
  problemText: { flex: 1 },
});
