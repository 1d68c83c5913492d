import { RoutineDetailScreen } from './RoutineDetailScreen';
import { RoutineEditScreen } from './RoutineEditScreen';
import { RoutineListScreen } from './RoutineListScreen';

export const routineScreens = {
  RoutineList: RoutineListScreen,
  RoutineDetail: RoutineDetailScreen,
  RoutineEdit: RoutineEditScreen,
};
