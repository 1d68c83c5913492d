import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Card, CardSegment } from '@/components/common/Card';
import { PillTabs } from '@/components/common/PillTabs';
import { StyledText } from '@/components/common/StyledText';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { SPACE } from '@/constants';
import { useGroup } from '@/services/session/GroupContext';

import type { AnimalImport } from '../hooks/useAnimalImport';
import type { ImportDraft, RowFilter } from '../services/importDraft';
import { partitionRows } from '../services/importDraft';
import { PreviewRow } from './PreviewRow';
import { StepFrame } from './StepFrame';

const FILTERS: { value: RowFilter; label: string }[] = [
  { value: 'problems', label: 'To check' },
  { value: 'new', label: 'New' },
  { value: 'existing', label: 'Already here' },
];

function describeRows(rows: ReturnType<typeof partitionRows>): string {
  const archivedCount = rows.new.filter(({ archivePeriod }) => archivePeriod).length;
  const sentences = [
    archivedCount > 0 && `${formatCount(archivedCount, 'arrives', 'arrive')} archived.`,
    rows.existing.length > 0 &&
      `${formatCount(rows.existing.length, 'is', 'are')} already here and won't change.`,
    rows.invalid.length > 0 &&
      `${formatCount(rows.invalid.length, 'row needs', 'rows need')} fixing in the file.`,
  ];
  return sentences.filter(Boolean).join('\n') || 'Nothing is added until you import.';
}

/** Every import is confirmed: it has no undo, and its button is where "Preview animals" was a moment ago. */
function describeConfirmation(invalidCount: number, groupName: string): { title: string; message: string } {
  return invalidCount > 0
    ? {
        title: `Leave out ${formatCount(invalidCount, 'row')}?`,
        message: 'You can fix the file and import it again later. Only the missing animals are added then.',
      }
    : {
        title: `Add to ${groupName}?`,
        message: 'Afterwards, animals can only be edited or deleted one at a time.',
      };
}

export function RowsStep({
  animalImport,
  draft,
}: {
  animalImport: AnimalImport;
  draft: ImportDraft;
}): ReactNode {
  const navigation = useNavigation();
  const { groupName } = useGroup();
  const rows = useMemo(() => partitionRows(draft.preview.rows), [draft]);
  const tabs = FILTERS.filter(({ value }) => rows[value].length > 0).map(({ value, label }) => ({
    value,
    label: `${label} ${rows[value].length}`,
  }));
  const [filter, setFilter] = useState(tabs[0]?.value ?? 'new');
  const [isConfirming, setIsConfirming] = useState(false);
  const importLabel = `Import ${formatCount(rows.new.length, 'animal')}`;

  const action =
    rows.new.length > 0 ? (
      <Button label={importLabel} onPress={() => setIsConfirming(true)} />
    ) : (
      <Button label="Back to the columns" variant="secondary" onPress={() => navigation.goBack()} />
    );

  return (
    <StepFrame
      title="Check the animals"
      stepNumber={3}
      errorMessage={animalImport.errorMessage}
      action={action}
    >
      <FlashList
        data={rows[filter]}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card tone="periwinkle" style={styles.summary}>
              <StyledText role="heading" variant="sheetTitle">
                {rows.new.length > 0 ? formatCount(rows.new.length, 'new animal') : 'Nothing new to add'}
              </StyledText>
              <StyledText variant="detailMedium">{describeRows(rows)}</StyledText>
            </Card>
            {tabs.length > 1 && <PillTabs options={tabs} value={filter} onChange={setFilter} />}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === rows[filter].length - 1}
            isDanger={item.status === 'invalid'}
          >
            <PreviewRow row={item} columns={draft.preview.columns} />
          </CardSegment>
        )}
      />
      {isConfirming && (
        <ConfirmSheet
          {...describeConfirmation(rows.invalid.length, groupName)}
          confirmLabel={importLabel}
          onConfirm={animalImport.startImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  summary: { gap: SPACE.xxs },
});
