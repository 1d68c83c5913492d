import { AnimalDetailScreen } from './AnimalDetailScreen';
import { AnimalEditScreen } from './AnimalEditScreen';

export const animalScreens = { AnimalDetail: AnimalDetailScreen, AnimalEdit: AnimalEditScreen };
