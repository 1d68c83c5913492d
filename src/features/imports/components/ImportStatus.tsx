import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/text';
import { BlankState } from '@/components/common/BlankState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';

import type { AnimalImport } from '../hooks/useAnimalImport';
import { describeResult } from '../services/importLabels';

/** The rest of the bar stands for the server's transaction, which reports no progress. */
const UPLOAD_SHARE = 0.7;

/** The import while it runs, and its result. */
export function ImportStatus({
  animalImport: { result, uploadProgress },
}: {
  animalImport: AnimalImport;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame header={<StackHeader title="Import animals" />} isScrollable>
      {result ? (
        <BlankState
          icon="checkmark"
          tone="success"
          title={
            result.addedCount > 0 ? `${formatCount(result.addedCount, 'animal')} added` : 'Nothing new to add'
          }
          message={describeResult(result)}
          action={{
            label: 'See the animals',
            onPress: () => navigation.navigate('MainTabs', { screen: 'Animals' }, { pop: true }),
          }}
        />
      ) : (
        <BlankState
          species={['Sheep', 'Chicken']}
          title={uploadProgress < 1 ? 'Sending the file…' : 'Adding the animals…'}
          message="All the animals are added, or none are."
        >
          <View style={styles.progress}>
            <ProgressBar label="Import progress" value={uploadProgress * UPLOAD_SHARE} total={1} />
          </View>
        </BlankState>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ progress: { width: 234 } });
