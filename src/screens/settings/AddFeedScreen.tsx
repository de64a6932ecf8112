import { ScreenLayout } from '../common/ScreenLayout';

export const AddFeedScreen = () => (
  <ScreenLayout title="AddFeed">{null}</ScreenLayout>
);
