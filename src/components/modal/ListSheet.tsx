import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/common/BlankState';
import { CardList, CardSegment } from '@/components/common/Card';
import { SPACE } from '@/constants';

import type { SheetProps } from './Sheet';
import { Sheet } from './Sheet';

const MAX_SHORT_LIST_LENGTH = 8;

type ListSheetProps<Item> = Omit<SheetProps, 'children'> & {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
};

/** A sheet that fits a short list, and fills the screen to virtualize a long one. */
export function ListSheet<Item>({
  items,
  getKey,
  renderRow,
  header,
  isFullHeight = items.length > MAX_SHORT_LIST_LENGTH,
  ...sheetProps
}: ListSheetProps<Item>): ReactNode {
  if (!isFullHeight) {
    return (
      <Sheet {...sheetProps}>
        {header}
        <CardList>
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
          ))}
        </CardList>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isFullHeight>
      <FlashList
        data={items}
        keyExtractor={getKey}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<BlankState icon="search" tone="neutral" title="No matches" />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.md } });
