import { CreateGroupScreen } from './CreateGroupScreen';
import { GroupPickerScreen } from './GroupPickerScreen';
import { JoinGroupScreen } from './JoinGroupScreen';

export const groupScreens = {
  GroupPicker: GroupPickerScreen,
  CreateGroup: CreateGroupScreen,
  JoinGroup: JoinGroupScreen,
};
