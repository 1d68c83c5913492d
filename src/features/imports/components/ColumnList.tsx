import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';

import type { ImportField } from '@domain/imports';
import { IMPORT_FIELDS } from '@domain/imports';
import { Badge } from '@/components/common/Badge';
import { CardList, CardSegment } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { Sheet } from '@/components/modal/Sheet';

import type { ImportColumn } from '../services/importDraft';
import { FIELD_LABELS, getColumnTitle } from '../services/importLabels';

const IGNORED_LABEL = 'Not imported';

type ColumnListProps = {
  columns: readonly ImportColumn[];
  header: ReactElement;
  onAssign: (columnIndex: number, field: ImportField | null) => void;
};

export function ColumnList({ columns, header, onAssign }: ColumnListProps): ReactNode {
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedColumn = columns[editedIndex];
  const listedColumns = columns
    .map((column, columnIndex) => ({ ...column, columnIndex }))
    .filter((column) => column.header !== '' || column.samples.length > 0);

  function assignField(field: ImportField | null): void {
    setEditedIndex(-1);
    if (field !== editedColumn?.field) onAssign(editedIndex, field);
  }

  function describeField(field: ImportField): string | undefined {
    const index = columns.findIndex((column) => column.field === field);
    const otherColumn = index === editedIndex ? undefined : columns[index];
    return otherColumn
      ? `Instead of “${getColumnTitle(otherColumn, index)}”`
      : FIELD_LABELS[field].description;
  }

  return (
    <>
      <FlashList
        data={listedColumns}
        keyExtractor={({ columnIndex }) => String(columnIndex)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={header}
        renderItem={({ item: { columnIndex, ...column }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === listedColumns.length - 1}>
            <ListRow
              title={getColumnTitle(column, columnIndex)}
              subtitle={column.samples.join(', ') || 'Empty'}
              badge={
                column.field ? (
                  <Badge label={FIELD_LABELS[column.field].label} />
                ) : (
                  <Badge tone="neutral" label={IGNORED_LABEL} />
                )
              }
              hasChevron
              onPress={() => setEditedIndex(columnIndex)}
            />
          </CardSegment>
        )}
      />
      {editedColumn && (
        <Sheet
          title={`What's in “${getColumnTitle(editedColumn, editedIndex)}”?`}
          subtitle={editedColumn.samples.join(', ')}
          onClose={() => setEditedIndex(-1)}
        >
          <CardList>
            <ChoiceRow
              title={IGNORED_LABEL}
              isSelected={!editedColumn.field}
              onPress={() => assignField(null)}
            />
            {IMPORT_FIELDS.map((field) => (
              <ChoiceRow
                key={field}
                title={FIELD_LABELS[field].label}
                subtitle={describeField(field)}
                isSelected={field === editedColumn.field}
                onPress={() => assignField(field)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
