import { MembersScreen } from './MembersScreen';

export const memberScreens = { Members: MembersScreen };
