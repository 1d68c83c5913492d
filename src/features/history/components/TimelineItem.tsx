import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, SPACE } from '@/constants';
import { PendingMark } from '@/features/sync/components/PendingMark';

import type { TimelineItemRow } from '../services/timeline';
import type { ItemLabels } from '../services/timelineLabels';

const MARKER_SIZE = 38;
const NESTED_MARKER_SIZE = 24;
const CONNECTOR_WIDTH = 2;

type TimelineItemProps = {
  row: TimelineItemRow;
  labels: ItemLabels;
  /** Undefined unless the item is a run of care. */
  isExpanded?: boolean;
  isDownloading: boolean;
  onPress?: () => void;
};

/** One row of a month's card. A line joins its marker to the rows above and below. */
export function TimelineItem({
  row,
  labels,
  isExpanded,
  isDownloading,
  onPress,
}: TimelineItemProps): ReactNode {
  const { isFirst, isLast, isNested } = row;
  const Content = onPress ? Touchable : View;
  const runIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <Content accessible aria-expanded={isExpanded} onPress={onPress} style={styles.content}>
        <View style={styles.markerColumn}>
          <View style={[styles.upperConnector, !isFirst && styles.connector]} />
          <IconCircle
            icon={labels.icon}
            tone={labels.tone}
            size={isNested ? NESTED_MARKER_SIZE : MARKER_SIZE}
          />
          <View style={[styles.lowerConnector, !isLast && styles.connector]} />
        </View>
        <View style={styles.text}>
          <StyledText variant={isNested ? 'control' : 'bodyStrong'} numberOfLines={2}>
            {labels.title}
          </StyledText>
          <StyledText variant="detail" color="textSecondary" numberOfLines={3}>
            {labels.subtitle}
          </StyledText>
          {labels.quote ? (
            <StyledText variant="detail" numberOfLines={3} style={styles.quote}>
              {labels.quote}
            </StyledText>
          ) : null}
        </View>
        <View style={styles.trailing}>
          <PendingMark recordId={row.key} />
          {isDownloading && <ActivityIndicator aria-label="Downloading" color={PALETTE.action} />}
          {onPress && !isNested && (
            <Icon
              name={isExpanded === undefined ? 'chevron-forward' : runIcon}
              size={18}
              color="checkboxBorder"
            />
          )}
        </View>
      </Content>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: PALETTE.cardBorder,
    backgroundColor: PALETTE.card,
  },
  firstSegment: {
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  content: { flexDirection: 'row', gap: SPACE.md },
  markerColumn: { width: MARKER_SIZE, alignItems: 'center' },
  upperConnector: { height: SPACE.sm },
  lowerConnector: { flexGrow: 1 },
  connector: { width: CONNECTOR_WIDTH, backgroundColor: PALETTE.cardBorder },
  text: { flex: 1, paddingVertical: 7 },
  quote: {
    marginTop: SPACE.xs,
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2,
    borderLeftColor: PALETTE.periwinkleLight,
  },
  trailing: {
    height: MARKER_SIZE + 2 * SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
