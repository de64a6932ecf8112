import { ScreenLayout } from '../common/ScreenLayout';

export const DefaultLayersScreen = () => (
  <ScreenLayout title="DefaultLayers">{null}</ScreenLayout>
);
