import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/services/session/SessionContext';
import type { OwnMembership } from '@/services/sync/AccountStore';

/** Returns a function that leaves the current form for a group that the user has just created or joined. */
export function useEnterGroup(): (membership: OwnMembership) => Promise<void> {
  const navigation = useNavigation();
  const { engine } = useSession();
  return async ({ groupId, status }) => {
    await engine.accountStore.refresh();
    if (navigation.isFocused()) navigation.goBack();
    await engine.selectGroup(status === 'active' ? groupId : null);
  };
}
