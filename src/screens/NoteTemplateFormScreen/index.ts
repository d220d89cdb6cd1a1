export { NoteTemplateFormScreen } from './NoteTemplateFormScreen';
