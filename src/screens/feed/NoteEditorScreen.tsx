import { ScreenLayout } from '../common/ScreenLayout';

export const NoteEditorScreen = () => (
  <ScreenLayout title="NoteEditor">{null}</ScreenLayout>
);
