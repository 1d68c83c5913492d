import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { RADII } from '@/constants';

import { TextField } from './TextField';

type SearchFieldProps = { placeholder: string; value: string; onChange: (value: string) => void };

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      icon="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      boxStyle={styles.box}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="checkboxBorder"
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: 48, borderRadius: RADII.full } });
