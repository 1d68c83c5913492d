import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '@domain/records';
import { WEIGHT_UNITS } from '@domain/records';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { PillTabs } from '@/components/common/PillTabs';
import { useToast } from '@/components/common/ToastContext';
import { SPACE } from '@/constants';
import { describeError } from '@/services/api/errorMessages';
import { useAccount } from '@/services/session/SessionContext';

import { useAccountUpdate } from '../hooks/useAccountUpdate';

const OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

export function WeightUnitRow(): ReactNode {
  const { user } = useAccount();
  const showToast = useToast();
  const update = useAccountUpdate();
  const requestedUnit = update.isPending ? update.variables.weightUnit : undefined;

  function selectUnit(weightUnit: WeightUnit): void {
    update.mutate({ weightUnit }, { onError: (error) => showToast({ message: describeError(error) }) });
  }

  return (
    <ListRow
      title="Weight unit"
      leading={<IconCircle icon="scale-outline" />}
      control={
        <View style={styles.control}>
          <PillTabs options={OPTIONS} value={requestedUnit ?? user.weightUnit} onChange={selectUnit} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ control: { marginRight: SPACE.sm } });
