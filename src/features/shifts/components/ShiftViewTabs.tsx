import type { ReactNode } from 'react';

import { PillTabs } from '@/components/common/PillTabs';
import { useIsCompact } from '@/utils/useIsCompact';

import type { Roster } from '../services/rosters';
import type { ShiftContext } from '../services/shiftState';
import type { ShiftFilter } from '../services/shiftViews';

export type ShiftView = 'calendar' | ShiftFilter;

type ShiftViewTabsProps = {
  rostersByFilter: Record<ShiftFilter, Roster[]>;
  context: ShiftContext;
  view: ShiftView;
  onChange: (view: ShiftView) => void;
};

export function ShiftViewTabs({ rostersByFilter, context, view, onChange }: ShiftViewTabsProps): ReactNode {
  // A narrow screen or large text leaves no room for counts.
  const hasCounts = !useIsCompact();

  function buildOption(filter: ShiftFilter, name: string): { value: ShiftView; label: string } {
    const shiftCount = rostersByFilter[filter].length;
    return { value: filter, label: hasCounts && shiftCount > 0 ? `${name} ${shiftCount}` : name };
  }

  const options = [
    { value: 'calendar' as const, label: 'Calendar' },
    buildOption('unfilled', context.canCoordinate ? 'Unfilled' : 'Open'),
    ...(context.canJoin ? [buildOption('own', context.canCoordinate ? 'Mine' : 'My shifts')] : []),
    ...(context.canCoordinate ? [buildOption('attendance', 'Attendance')] : []),
  ];
  return <PillTabs options={options} value={view} onChange={onChange} />;
}
