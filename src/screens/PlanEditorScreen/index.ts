export { PlanEditorScreen } from './PlanEditorScreen';
