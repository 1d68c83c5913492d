import type { GroupType } from '@domain/records';
import type { IconName } from '@/components/common/Icon';

type RoutineStarter = { title: string; icon: IconName };

const FEED: RoutineStarter = { title: 'Feed', icon: 'restaurant-outline' };
const WALK: RoutineStarter = { title: 'Walk', icon: 'walk-outline' };
const MEDICATION: RoutineStarter = { title: 'Medication', icon: 'bandage-outline' };
const WATER: RoutineStarter = { title: 'Fresh water', icon: 'water-outline' };
const CLEAN: RoutineStarter = { title: 'Clean', icon: 'sparkles-outline' };

export const ROUTINE_STARTERS: Record<GroupType, RoutineStarter[]> = {
  household: [FEED, WALK, MEDICATION, WATER, CLEAN],
  farm: [
    FEED,
    WATER,
    { title: 'Milking', icon: 'pint-outline' },
    { title: 'Collect eggs', icon: 'egg-outline' },
    MEDICATION,
  ],
  rescue: [FEED, WATER, MEDICATION, CLEAN, { title: 'Playtime', icon: 'tennisball-outline' }],
};
