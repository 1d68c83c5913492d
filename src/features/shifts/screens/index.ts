import { ShiftDetailScreen } from './ShiftDetailScreen';

export const shiftScreens = { ShiftDetail: ShiftDetailScreen };
