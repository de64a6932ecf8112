import { ScreenLayout } from '../common/ScreenLayout';

export const FeedScreen = () => (
  <ScreenLayout title="Feed">{null}</ScreenLayout>
);
