import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionTitle title={title} />
      <CardList>{children}</CardList>
    </View>
  );
}
