import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { WeightUnit } from '@domain/records';
import { WEIGHT_UNITS } from '@domain/records';
import { PillTabs } from '@/components/common/PillTabs';
import { useToast } from '@/components/common/ToastContext';
import { describeError } from '@/services/api/errorMessages';
import { useAccount, useSession } from '@/services/session/SessionContext';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

/** Changes the account's weight unit. */
export function WeightUnitTabs(): ReactNode {
  const { accountStore } = useSession().engine;
  const { weightUnit } = useAccount().user;
  const showToast = useToast();
  const update = useMutation({
    mutationFn: (unit: WeightUnit) => accountStore.update({ weightUnit: unit }),
    onError: (error) =>
      showToast({ message: describeError(error, { offline: 'Changing the unit needs a connection.' }) }),
  });
  return (
    <PillTabs
      options={UNIT_OPTIONS}
      value={update.isPending ? update.variables : weightUnit}
      onChange={update.mutate}
    />
  );
}
