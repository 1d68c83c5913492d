import { AnimalHistoryScreen } from './AnimalHistoryScreen';

export const historyScreens = { AnimalHistory: AnimalHistoryScreen };
