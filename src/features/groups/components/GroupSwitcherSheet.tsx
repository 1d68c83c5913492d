import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/modal/Sheet';
import { METRICS } from '@/constants';
import { useSession } from '@/services/session/SessionContext';

import { GroupList } from './GroupList';

export function GroupSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const { engine } = useSession();

  function selectGroup(groupId: string): void {
    onClose();
    void engine.selectGroup(groupId);
  }

  function openScreen(name: 'CreateGroup' | 'JoinGroup'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title="Your groups" onClose={onClose}>
      <GroupList onSelect={selectGroup} />
      <CardList>
        <ListRow
          title="Create a group"
          leading={<IconCircle icon="add" size={METRICS.avatar} />}
          onPress={() => openScreen('CreateGroup')}
        />
        <ListRow
          title="Join with a code"
          leading={<IconCircle icon="key-outline" size={METRICS.avatar} />}
          onPress={() => openScreen('JoinGroup')}
        />
      </CardList>
    </Sheet>
  );
}
