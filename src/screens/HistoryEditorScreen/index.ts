export { HistoryEditorScreen } from './HistoryEditorScreen';
