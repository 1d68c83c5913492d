import { RoutineEditScreen } from './RoutineEditScreen';
import { RoutineListScreen } from './RoutineListScreen';

export const routineScreens = { RoutineEdit: RoutineEditScreen, RoutineList: RoutineListScreen };
