import { ShiftDetailScreen } from './ShiftDetailScreen';
import { ShiftEditScreen } from './ShiftEditScreen';
import { ShiftRunScreen } from './ShiftRunScreen';

export const shiftScreens = {
  ShiftDetail: ShiftDetailScreen,
  ShiftEdit: ShiftEditScreen,
  ShiftRun: ShiftRunScreen,
};
