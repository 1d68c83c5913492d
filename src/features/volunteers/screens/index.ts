import { VolunteerDetailScreen } from './VolunteerDetailScreen';
import { VolunteerNoteEditScreen } from './VolunteerNoteEditScreen';
import { VolunteersScreen } from './VolunteersScreen';

export const volunteerScreens = {
  Volunteers: VolunteersScreen,
  VolunteerDetail: VolunteerDetailScreen,
  VolunteerNoteEdit: VolunteerNoteEditScreen,
};
