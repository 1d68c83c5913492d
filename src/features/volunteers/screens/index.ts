import { VolunteersScreen } from './VolunteersScreen';

export const volunteerScreens = { Volunteers: VolunteersScreen };
