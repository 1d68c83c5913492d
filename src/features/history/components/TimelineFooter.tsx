import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { SPACE } from '@/constants';

import type { CareHistory } from '../hooks/useCareHistory';
import type { HistoryFilter } from '../services/timeline';
import { includesCare } from '../services/timeline';

const EMPTY_TITLES: Record<HistoryFilter, string> = {
  All: 'Nothing recorded',
  Health: 'No health entries',
  Care: 'No care checked off',
  Documents: 'No documents',
  Notes: 'No notes',
  Archive: 'Never archived',
};

type TimelineFooterProps = { care: CareHistory; filter: HistoryFilter; isEmpty: boolean };

/** Follows the last row: the next page while there is one, and the blank state of a filter without rows. */
export function TimelineFooter({ care, filter, isEmpty }: TimelineFooterProps): ReactNode {
  if (includesCare(filter) && care.loadedFromDate) {
    return (
      <View style={styles.footer}>
        {care.isLoading ? (
          <ListSkeleton rowCount={2} />
        ) : (
          <Button label="Show earlier" variant="plain" size="pill" onPress={care.loadEarlier} />
        )}
      </View>
    );
  }
  return (
    isEmpty && (
      <BlankState
        icon="time-outline"
        tone="neutral"
        title={EMPTY_TITLES[filter]}
        message="Choose All to see the rest of the history."
      />
    )
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.md } });
