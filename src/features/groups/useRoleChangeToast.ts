import { useEffect, useRef } from 'react';

import { useToast } from '@/components/common/ToastContext';
import { useOptionalGroup } from '@/services/session/GroupContext';

import { ROLE_PHRASES } from './groupLabels';

/** Says why the open screens have closed when the user's role in the selected group changes. */
export function useRoleChangeToast(): void {
  const group = useOptionalGroup();
  const showToast = useToast();
  const previousGroupRef = useRef(group);
  useEffect(() => {
    const previousGroup = previousGroupRef.current;
    previousGroupRef.current = group;
    if (!group || group.groupId !== previousGroup?.groupId) return;
    // An owner's role changes only by their own transfer, which has its own toast.
    if (group.role !== previousGroup.role && previousGroup.role !== 'owner') {
      showToast({ message: `You're now ${ROLE_PHRASES[group.role]} at ${group.groupName}` });
    }
  }, [group, showToast]);
}
