export { NoteTemplatesScreen } from './NoteTemplatesScreen';
