import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { PALETTE, RADII } from '@/constants';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: RADII.full, backgroundColor: PALETTE.checkboxBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: PALETTE.action },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: PALETTE.card },
});
