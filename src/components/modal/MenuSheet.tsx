import type { ReactNode } from 'react';
import { useState } from 'react';

import { CardList } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';

import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type MenuSheetProps = { title: string; subtitle?: string; items: (MenuItem | false)[]; onClose: () => void };

/** Calls `onClose` and then the chosen item's `onPress`, which may open another sheet or a system picker. */
export function MenuSheet({ title, subtitle, items, onClose }: MenuSheetProps): ReactNode {
  const [chosenItem, setChosenItem] = useState<MenuItem | null>(null);

  function closeAndRunItem(): void {
    onClose();
    chosenItem?.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} isClosing={chosenItem !== null} onClose={closeAndRunItem}>
      <CardList>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                subtitle={item.description}
                titleColor={item.isDestructive ? 'danger' : 'text'}
                leading={<IconCircle icon={item.icon} tone={item.isDestructive ? 'danger' : 'action'} />}
                onPress={() => setChosenItem(item)}
              />
            ),
        )}
      </CardList>
    </Sheet>
  );
}
