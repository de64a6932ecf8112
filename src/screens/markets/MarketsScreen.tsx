import { ScreenLayout } from '../common/ScreenLayout';

export const MarketsScreen = () => (
  <ScreenLayout title="Markets">{null}</ScreenLayout>
);
