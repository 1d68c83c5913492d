import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeText, joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesBubble } from '@/components/common/SpeciesBubble';
import { StyledText } from '@/components/common/StyledText';
import type { ColorName } from '@/constants';
import { AVATAR_COLORS, METRICS, SPACE } from '@/constants';
import { SEX_LABELS } from '@/features/animals/services/animalLabels';
import { formatFullDate } from '@/utils/dateFormat';

import type { ImportColumn, ImportRow } from '../services/importDraft';
import { describeProblem } from '../services/importLabels';

function describeRow({ animal, existingName }: ImportRow): string {
  if (existingName && existingName !== animal.name) return `Already here as ${existingName}`;
  const profileLine = joinDetails([
    animal.species,
    animal.breed,
    animal.sex !== 'unknown' && SEX_LABELS[animal.sex],
    animal.tagId && `Tag\u00a0${animal.tagId}`,
  ]);
  const birthLine = animal.birthDate && `Born ${formatFullDate(animal.birthDate)}`;
  return [profileLine, birthLine].filter(Boolean).join('\n');
}

function describeArchivePeriod({ reason, startDate }: NonNullable<ImportRow['archivePeriod']>): string {
  return `Arrives archived: ${joinDetails([reason && capitalizeText(reason), formatFullDate(startDate)])}`;
}

function Remark({ icon, color, text }: { icon: IconName; color: ColorName; text: string }): ReactNode {
  return (
    <View style={styles.remark}>
      <Icon name={icon} size={18} color={color} />
      <StyledText variant="detailMedium" color={color} style={styles.remarkText}>
        {text}
      </StyledText>
    </View>
  );
}

export function PreviewRow({
  row,
  columns,
}: {
  row: ImportRow;
  columns: readonly ImportColumn[];
}): ReactNode {
  const isInvalid = row.status === 'invalid';
  return (
    <View>
      <ListRow
        title={row.animal.name || 'No name'}
        subtitle={describeRow(row)}
        leading={
          <SpeciesBubble
            species={row.animal.species}
            size={METRICS.avatar}
            color={AVATAR_COLORS[row.rowNumber % AVATAR_COLORS.length] ?? 'creamStrong'}
          />
        }
        badge={isInvalid && <Badge tone="danger" label="Left out" />}
      />
      {row.status === 'new' && row.archivePeriod && (
        <Remark
          icon="archive-outline"
          color="textSecondary"
          text={describeArchivePeriod(row.archivePeriod)}
        />
      )}
      {(isInvalid ? row.validationErrors : row.warnings).map((problem, index) => (
        <Remark
          key={index}
          icon="alert-circle-outline"
          color={isInvalid ? 'danger' : 'warning'}
          text={describeProblem(problem, columns)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: 14, paddingBottom: SPACE.md },
  remarkText: { flex: 1 },
});
