import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useGroupRecords } from '@/services/sync/hooks';

import { ShiftRunForm } from '../components/ShiftRunForm';
import { useDraftStore } from '../hooks/useDraftStore';

export function ShiftRunScreen({ route }: StaticScreenProps<{ signupId: string }>): ReactNode {
  const { signupId } = route.params;
  const records = useGroupRecords();
  const draftStore = useDraftStore(signupId);
  const signup = records.shiftSignups.get(signupId);
  const shift = signup && records.shifts.get(signup.shiftId);
  if (!signup || !shift) return <MissingRecordScreen recordName="shift" />;
  return draftStore.isLoading ? (
    <LoadingScreen />
  ) : (
    <ShiftRunForm shift={shift} signup={signup} draftStore={draftStore} />
  );
}
