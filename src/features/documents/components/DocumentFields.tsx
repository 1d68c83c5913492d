import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { DOCUMENT_KINDS } from '@domain/records';
import { PillTabs } from '@/components/common/PillTabs';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormTextField } from '@/components/form/TextField';
import { useGroup } from '@/services/session/GroupContext';

import type { DocumentFormValues } from '../services/documentForm';
import { DOCUMENT_KIND_LABELS } from '../services/documentForm';

const KIND_OPTIONS = DOCUMENT_KINDS.map((kind) => ({ value: kind, label: DOCUMENT_KIND_LABELS[kind] }));

export function DocumentFields({ control }: { control: Control<DocumentFormValues> }): ReactNode {
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const isRescue = useGroup().groupType === 'rescue';
  return (
    <>
      <FormTextField control={control} name="fileName" label="Name" returnKeyType="done" />
      <FieldFrame label="Kind" hint={isRescue ? "Volunteers can't see adoption documents." : undefined}>
        <PillTabs options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </FieldFrame>
    </>
  );
}
