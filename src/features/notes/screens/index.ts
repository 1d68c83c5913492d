import { NoteEditScreen } from './NoteEditScreen';

export const noteScreens = { NoteEdit: NoteEditScreen };
