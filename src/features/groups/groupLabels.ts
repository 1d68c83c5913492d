import type { GroupType, Role } from '@domain/records';
import type { ColorName } from '@/constants';

export const GROUP_TYPE_DETAILS: Record<
  GroupType,
  { label: string; description: string; species: string; color: ColorName; exampleName: string }
> = {
  household: {
    label: 'Household',
    description: 'Pets, family and sitters',
    species: 'Dog',
    color: 'creamStrong',
    exampleName: 'Home',
  },
  farm: {
    label: 'Farm',
    description: 'Herds, flocks and staff',
    species: 'Cow',
    color: 'successSoft',
    exampleName: 'Hill Farm',
  },
  rescue: {
    label: 'Rescue',
    description: 'With volunteers and shifts',
    species: 'Cat',
    color: 'medicationSoft',
    exampleName: 'Harbour Cat Rescue',
  },
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  coordinator: 'Coordinator',
  editor: 'Editor',
  viewer: 'Viewer',
  volunteer: 'Volunteer',
};

export const ROLE_PHRASES: Record<Role, string> = {
  owner: 'the owner',
  coordinator: 'a coordinator',
  editor: 'an editor',
  viewer: 'a viewer',
  volunteer: 'a volunteer',
};
