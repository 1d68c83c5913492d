import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, RADII, SPACE } from '@/constants';

const HEADERS = ['Name', 'Species', 'Tag'];
const ROWS = [
  ['Clover', 'Goat', '0412'],
  ['Barley', 'Sheep', '0208'],
  ['Hazel', 'Chicken', '017'],
] as const;

function SampleCells({
  cells,
  variant,
}: {
  cells: readonly string[];
  variant: 'label' | 'detail';
}): ReactNode {
  return cells.map((text) => (
    <StyledText
      key={text}
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.cell}
    >
      {text}
    </StyledText>
  ));
}

export function SampleSheet(): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="An example sheet with the columns Name, Species and Tag"
      style={styles.backdrop}
    >
      <View style={styles.sheet}>
        <View style={[styles.row, styles.headerRow]}>
          <View style={styles.illustration} />
          <SampleCells cells={HEADERS} variant="label" />
        </View>
        {ROWS.map((cells) => (
          <View key={cells[0]} style={[styles.row, styles.dataRow]}>
            <View style={styles.illustration}>
              <SpeciesIllustration species={cells[1]} size={24} />
            </View>
            <SampleCells cells={cells} variant="detail" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: SPACE.screen, borderRadius: RADII.sheet, backgroundColor: PALETTE.cream },
  sheet: { borderRadius: RADII.input, backgroundColor: PALETTE.card },
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  headerRow: {
    borderTopLeftRadius: RADII.input,
    borderTopRightRadius: RADII.input,
    backgroundColor: PALETTE.periwinkleSoft,
  },
  dataRow: { borderTopWidth: 1, borderTopColor: PALETTE.cardBorder },
  illustration: { width: 36 },
  cell: { flex: 1 },
});
