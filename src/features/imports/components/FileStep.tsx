import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';

import type { AnimalImport } from '../hooks/useAnimalImport';
import { LIMITS_TEXT } from '../services/importLabels';
import { SampleSheet } from './SampleSheet';
import { StepFrame } from './StepFrame';

export function FileStep({ animalImport }: { animalImport: AnimalImport }): ReactNode {
  const { isReading, uploadProgress, errorMessage, chooseFile } = animalImport;
  const action = (
    <>
      {isReading && <ProgressBar label="Sending the file" value={uploadProgress} total={1} />}
      <Button
        label={isReading ? 'Reading the file…' : 'Choose a file'}
        icon="document-attach-outline"
        isBusy={isReading}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <StepFrame title="Import animals" stepNumber={1} errorMessage={errorMessage} action={action} isScrollable>
      <SampleSheet />
      <View style={styles.introduction}>
        <StyledText role="heading" variant="sheetTitle" isCentered>
          Start from your spreadsheet
        </StyledText>
        <StyledText variant="detail" color="textSecondary" isCentered>
          {LIMITS_TEXT}
        </StyledText>
      </View>
      <CardList>
        <ListRow
          title="One animal on each row"
          subtitle="Headings above them, and a name or a tag for each"
          leading={<IconCircle icon="grid-outline" />}
        />
        <ListRow
          title="Exports work as they are"
          subtitle="Shelterluv, PetPoint, Petstablished, ASM, farmOS and Tendfold"
          leading={<IconCircle icon="swap-horizontal-outline" tone="medication" />}
        />
        <ListRow
          title="You check before it's added"
          subtitle="Animals already here are never changed"
          leading={<IconCircle icon="shield-checkmark-outline" tone="success" />}
        />
      </CardList>
    </StepFrame>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACE.xxs, paddingVertical: SPACE.xs } });
