import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StyledText } from '@/components/common/StyledText';
import { FormFrame } from '@/components/layout/FormFrame';
import { SPACE } from '@/constants';
import { formatFileSize } from '@/features/files/services/fileMessages';
import type { LocalFile } from '@/services/device/fileTransfer';

import { DocumentFields } from '../components/DocumentFields';
import { useDocumentUpload } from '../hooks/useDocumentUpload';
import type { DocumentFormValues } from '../services/documentForm';
import { documentFormSchema } from '../services/documentForm';

export function DocumentUploadScreen({
  route,
}: StaticScreenProps<{ animalId: string; file: LocalFile }>): ReactNode {
  const { animalId, file } = route.params;
  const navigation = useNavigation();
  const { progress, errorMessage, startUpload, cancelUpload } = useDocumentUpload(animalId, file);
  const { control, handleSubmit } = useForm<DocumentFormValues>({
    resolver: zodResolver(documentFormSchema),
    defaultValues: { fileName: file.name, kind: 'vet' },
  });

  async function uploadAndClose(values: DocumentFormValues): Promise<void> {
    if ((await startUpload(values)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormFrame
      title="New document"
      hasUnsavedChanges
      errorMessage={errorMessage}
      primaryAction={{ label: 'Upload document', onSubmit: handleSubmit(uploadAndClose) }}
    >
      <Card>
        <View style={styles.preview}>
          {file.mimeType?.startsWith('image/') ? (
            <Image source={file.uri} accessibilityLabel="" contentFit="contain" style={styles.image} />
          ) : (
            <IconCircle icon="document-text-outline" size={76} />
          )}
          <StyledText variant="detail" color="textSecondary" isCentered numberOfLines={2}>
            {joinDetails([file.name, file.sizeBytes !== null && formatFileSize(file.sizeBytes)])}
          </StyledText>
        </View>
        {progress !== null && (
          <>
            <ProgressBar label="Uploading" value={progress} total={1} />
            <View style={styles.progressRow}>
              <StyledText variant="detailMedium">Uploading · {Math.round(progress * 100)}%</StyledText>
              <Button label="Cancel upload" variant="secondary" size="pill" onPress={cancelUpload} />
            </View>
          </>
        )}
      </Card>
      <DocumentFields control={control} />
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACE.sm },
  image: { width: '100%', height: 160 },
  progressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
