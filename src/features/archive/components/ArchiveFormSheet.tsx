import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { DateField } from '@/components/form/DateField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormTextField } from '@/components/form/TextField';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { Sheet } from '@/components/modal/Sheet';
import { METRICS } from '@/constants';
import { useGroup } from '@/services/session/GroupContext';

import { SAVE_FAILURE_MESSAGE } from '../hooks/useEnqueueWithUndo';
import type { ArchiveFormValues, DateBounds } from '../services/archiveForm';
import { createArchiveFormSchema } from '../services/archiveForm';
import { REASON_DETAILS, REASONS_BY_GROUP_TYPE } from '../services/archiveLabels';

type ArchiveFormSheetProps = {
  title: string;
  subtitle?: string;
  defaultValues: ArchiveFormValues;
  dateBounds: DateBounds;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Shown above the button, where it is visible at any scroll position. */
  warning?: string | null;
  /** Resolves with whether the values were saved. `onClose` follows a success. */
  onSubmit: (values: ArchiveFormValues) => Promise<boolean>;
  onClose: () => void;
  renderDetails: (values: Omit<ArchiveFormValues, 'note'>) => ReactNode;
};

/** The reason, date and note of an archive period. */
export function ArchiveFormSheet({
  title,
  subtitle,
  defaultValues,
  dateBounds,
  submitLabel,
  isSubmitDisabled,
  warning,
  onSubmit,
  onClose,
  renderDetails,
}: ArchiveFormSheetProps): ReactNode {
  const { groupType } = useGroup();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createArchiveFormSchema(dateBounds)),
    defaultValues,
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const { field: dateField } = useController({ control, name: 'startDate' });
  const { dirtyFields, errors, isSubmitting } = formState;

  async function saveValues(values: ArchiveFormValues): Promise<void> {
    if (await onSubmit(values)) onClose();
    else setError('root', { message: SAVE_FAILURE_MESSAGE });
  }

  const footer = (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      {warning ? <Notice message={warning} /> : null}
      <Button
        label={submitLabel}
        isDisabled={isSubmitDisabled}
        isBusy={isSubmitting}
        onPress={handleSubmit(saveValues)}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={footer}
      onClose={dirtyFields.note ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FieldFrame label="Reason (optional)">
        <ChipGroup>
          {REASONS_BY_GROUP_TYPE[groupType].map((reason) => (
            <Chip
              key={reason}
              label={REASON_DETAILS[reason].label}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason === reasonField.value ? null : reason)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <DateField
        label="Date"
        isLabelHidden
        value={dateField.value}
        onChange={dateField.onChange}
        error={errors.startDate?.message}
        {...dateBounds}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        isLabelHidden
        placeholder="Add a note (optional)"
        hint={groupType === 'rescue' ? "Volunteers can't see this note." : undefined}
        multiline
        inputStyle={styles.note}
      />
      {renderDetails({ reason: reasonField.value, startDate: dateField.value })}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard the note?"
          message="What you typed hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: METRICS.input } });
