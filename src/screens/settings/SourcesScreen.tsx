import { ScreenLayout } from '../common/ScreenLayout';

export const SourcesScreen = () => (
  <ScreenLayout title="Sources">{null}</ScreenLayout>
);
