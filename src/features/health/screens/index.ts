import { HealthEntryDetailScreen } from './HealthEntryDetailScreen';
import { HealthEntryEditScreen } from './HealthEntryEditScreen';

export const healthScreens = {
  HealthEntryDetail: HealthEntryDetailScreen,
  HealthEntryEdit: HealthEntryEditScreen,
};
