import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateOrder } from '@domain/imports';
import { formatCount, joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { SPACE } from '@/constants';
import { formatFullDate } from '@/utils/dateFormat';

import type { AnimalImport } from '../hooks/useAnimalImport';
import type { ImportDraft } from '../services/importDraft';
import { assignColumnField, findOpenQuestion, needsDefaultSpecies } from '../services/importDraft';
import { CodePageField } from './CodePageField';
import { ColumnList } from './ColumnList';
import { DefaultSpeciesField } from './DefaultSpeciesField';
import { StepFrame } from './StepFrame';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'The day comes first',
  monthFirst: 'The month comes first',
  yearFirst: 'The year comes first',
};

type ColumnsStepProps = { animalImport: AnimalImport; draft: ImportDraft; onContinue: () => void };

export function ColumnsStep({ animalImport, draft, onContinue }: ColumnsStepProps): ReactNode {
  const { isReading, errorMessage, chooseFile, setOptions } = animalImport;
  const { file, options, preview } = draft;
  const { columns, codePageQuestion, dateQuestion, hasZeroPadding, sheetNames } = preview;
  const [refusedDraft, setRefusedDraft] = useState<ImportDraft | null>(null);
  const openQuestion = findOpenQuestion(draft);

  const form = (
    <View style={styles.form}>
      <CardList>
        <ListRow
          title={file.name}
          subtitle={joinDetails([
            formatCount(preview.rows.length, 'animal'),
            `Headings in row ${preview.headerRowNumber}`,
          ])}
          leading={<IconCircle icon="grid-outline" tone="success" />}
          badge={<Badge label="Change" />}
          onPress={chooseFile}
        />
      </CardList>
      {hasZeroPadding && (
        <Notice message="Tags like 017 may lose their zeros in this workbook. To keep them, save it as CSV and choose that file." />
      )}
      {codePageQuestion && (
        <CodePageField
          question={codePageQuestion}
          onChange={(codePage) => setOptions({ ...options, codePage })}
        />
      )}
      {sheetNames.length > 1 && (
        <PickerField
          label="Sheet"
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          onChange={(sheetName) => sheetName !== preview.sheetName && setOptions({ sheetName })}
        />
      )}
      {dateQuestion && (
        <FieldFrame
          label={`Row ${dateQuestion.rowNumber} says ${dateQuestion.value}. Which date is that?`}
          hint="Your answer applies to the whole file."
        >
          <CardList>
            {dateQuestion.choices.map(({ dateOrder, date }) => (
              <ChoiceRow
                key={dateOrder}
                title={formatFullDate(date)}
                subtitle={DATE_ORDER_LABELS[dateOrder]}
                isSelected={dateOrder === options.dateOrder}
                onPress={() => setOptions({ ...options, dateOrder })}
              />
            ))}
          </CardList>
        </FieldFrame>
      )}
      {needsDefaultSpecies(draft) && (
        <DefaultSpeciesField
          value={options.defaultSpecies}
          onChange={(defaultSpecies) => setOptions({ ...options, defaultSpecies })}
        />
      )}
      <StyledText variant="label">Tap a column to change what it becomes</StyledText>
    </View>
  );

  return (
    <StepFrame
      title="Check the columns"
      stepNumber={2}
      errorMessage={errorMessage ?? (refusedDraft === draft ? openQuestion : null)}
      action={
        <Button
          label={isReading ? 'Reading the file…' : 'Preview animals'}
          isBusy={isReading}
          onPress={openQuestion ? () => setRefusedDraft(draft) : onContinue}
        />
      }
    >
      <View style={[styles.content, isReading && styles.lockedContent]}>
        <ColumnList
          columns={columns}
          header={form}
          onAssign={(index, field) =>
            setOptions({ ...options, columnFields: assignColumnField(columns, index, field) })
          }
        />
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  form: { gap: SPACE.lg, paddingVertical: SPACE.sm },
  lockedContent: { opacity: 0.6, pointerEvents: 'none' },
});
