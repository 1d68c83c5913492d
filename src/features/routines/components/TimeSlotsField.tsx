import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeOfDay } from '@domain/dates';
import { compareAscending } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { TimeSlot } from '@domain/records';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/form/FieldFrame';
import { DateTimeSheet } from '@/components/modal/DateTimeSheet';
import { PALETTE, RADII } from '@/constants';
import { useDevice } from '@/services/device/DeviceContext';
import { formatTime } from '@/utils/dateFormat';

const SUGGESTED_TIMES = ['18:00', '12:00', '22:00', '08:00', '15:00', '06:00'];

type TimeSlotsFieldProps = {
  timeSlots: TimeSlot[];
  onChange: (timeSlots: TimeSlot[]) => void;
  error?: string;
};

export function TimeSlotsField({ timeSlots, onChange, error }: TimeSlotsFieldProps): ReactNode {
  const { createId } = useDevice();
  const [editedSlot, setEditedSlot] = useState<TimeSlot | null>(null);
  const listOtherSlots = (slot: TimeSlot): TimeSlot[] => timeSlots.filter(({ id }) => id !== slot.id);

  function addSlot(): void {
    const timeOfDay =
      SUGGESTED_TIMES.find((time) => !timeSlots.some((slot) => slot.timeOfDay === time)) ?? '12:00';
    setEditedSlot({ id: createId(), timeOfDay });
  }

  function saveSlot(slot: TimeSlot, timeOfDay: TimeOfDay): void {
    onChange(
      [...listOtherSlots(slot), { ...slot, timeOfDay }].sort((first, second) =>
        compareAscending(first.timeOfDay, second.timeOfDay),
      ),
    );
  }

  return (
    <FieldFrame label="Times" error={error}>
      <ChipGroup>
        {timeSlots.map((slot) => (
          <View key={slot.id} style={styles.slot}>
            <View style={styles.outline} />
            <Touchable
              aria-label={`Change ${formatTime(slot.timeOfDay)}`}
              onPress={() => setEditedSlot(slot)}
              style={[styles.time, timeSlots.length > 1 && styles.removableTime]}
            >
              <Icon name="time-outline" size={17} />
              <StyledText variant="control" maxFontSizeMultiplier={1.6}>
                {formatTime(slot.timeOfDay)}
              </StyledText>
            </Touchable>
            {timeSlots.length > 1 && (
              <IconButton
                icon="close"
                size={16}
                label={`Remove ${formatTime(slot.timeOfDay)}`}
                onPress={() => onChange(listOtherSlots(slot))}
              />
            )}
          </View>
        ))}
        {timeSlots.length < LIMITS.timeSlotCount && (
          <Chip label="Add" accessibilityLabel="Add a time" icon="add" color="action" onPress={addSlot} />
        )}
      </ChipGroup>
      {editedSlot && (
        <DateTimeSheet
          mode="time"
          label="Time"
          value={editedSlot.timeOfDay}
          onConfirm={(timeOfDay) => saveSlot(editedSlot, timeOfDay)}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  // Drawn behind the two 44 pt targets, at the height of a chip.
  outline: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 3,
    bottom: 3,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: PALETTE.inputBorder,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 13 },
  removableTime: { paddingRight: 0, marginRight: -6 },
});
