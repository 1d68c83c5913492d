import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { AnimalDocument } from '@domain/records';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { Sheet } from '@/components/modal/Sheet';
import { useFileWrite } from '@/features/files/hooks/useFileWrite';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useSession } from '@/services/session/SessionContext';
import { pickChangedFields } from '@/utils/pickChangedFields';

import type { DocumentFormValues } from '../services/documentForm';
import { documentFormSchema } from '../services/documentForm';
import { DocumentFields } from './DocumentFields';

type DocumentSheetProps = { document: AnimalDocument; onClose: () => void };

export function RenameDocumentSheet({ document, onClose }: DocumentSheetProps): ReactNode {
  const { api } = useSession();
  const sendFileWrite = useFileWrite();
  const { id, fileName, kind } = document;
  const { control, handleSubmit } = useForm<DocumentFormValues>({
    resolver: zodResolver(documentFormSchema),
    defaultValues: { fileName, kind },
  });
  const update = useMutation({
    mutationFn(values: DocumentFormValues) {
      const body = pickChangedFields(document, values);
      return sendFileWrite(() => readData(api.PATCH('/documents/{id}', { params: { path: { id } }, body })));
    },
    onSuccess: onClose,
  });

  const saveDocument = handleSubmit((values) => update.mutate(values));
  return (
    <Sheet
      title="Rename document"
      onClose={onClose}
      footer={<Button label="Save" isBusy={update.isPending} onPress={() => void saveDocument()} />}
    >
      <DocumentFields control={control} />
      {update.error && <Notice tone="danger" message={describeError(update.error)} />}
    </Sheet>
  );
}

export function DeleteDocumentSheet({ document: { id, fileName }, onClose }: DocumentSheetProps): ReactNode {
  const { api } = useSession();
  const sendFileWrite = useFileWrite();
  const deletion = useMutation({
    mutationFn: () =>
      sendFileWrite(() => readData(api.DELETE('/documents/{id}', { params: { path: { id } } }))),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title="Delete this document?"
      message={`“${fileName}” is removed for everyone in the group. This can't be undone.`}
      confirmLabel="Delete document"
      isDestructive
      isBusy={deletion.isPending}
      errorMessage={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
