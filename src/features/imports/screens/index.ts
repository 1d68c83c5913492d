import { ImportAnimalsScreen } from './ImportAnimalsScreen';

export const importScreens = { ImportAnimals: ImportAnimalsScreen };
