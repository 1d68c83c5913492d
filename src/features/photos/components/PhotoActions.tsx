import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Animal } from '@domain/records';
import { Button } from '@/components/common/Button';
import { ToastClearance } from '@/components/common/ToastClearance';
import { useToast } from '@/components/common/ToastContext';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { SPACE } from '@/constants';
import { useFileWrite } from '@/features/files/hooks/useFileWrite';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useSession } from '@/services/session/SessionContext';

/** Key it by `photoId`, so that an open confirmation never applies to another photo. */
export function PhotoActions({ animal, photoId }: { animal: Animal; photoId: string }): ReactNode {
  const { api } = useSession();
  const insets = useSafeAreaInsets();
  const sendFileWrite = useFileWrite();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCover = animal.photoIds[0] === photoId;
  const params = { path: { id: animal.id, photoId } };
  const coverChange = useMutation({
    mutationFn: () =>
      sendFileWrite(() => readData(api.POST('/animals/{id}/photos/{photoId}/cover', { params }))),
    onError: (error) => showToast({ message: describeError(error) }),
  });
  const deletion = useMutation({
    mutationFn: () => sendFileWrite(() => readData(api.DELETE('/animals/{id}/photos/{photoId}', { params }))),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <View style={styles.row}>
      <ToastClearance extraHeight={insets.bottom} />
      {!isCover && (
        <Button
          label="Make cover"
          icon="star-outline"
          variant="secondary"
          size="pill"
          isBusy={coverChange.isPending}
          onPress={() => coverChange.mutate()}
        />
      )}
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerSoft"
        size="pill"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this photo?"
          message="It's removed for everyone in the group. This can't be undone."
          confirmLabel="Delete photo"
          isDestructive
          isBusy={deletion.isPending}
          errorMessage={deletion.error && describeError(deletion.error)}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingBottom: SPACE.lg,
  },
});
