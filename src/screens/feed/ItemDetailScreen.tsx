import { ScreenLayout } from '../common/ScreenLayout';

export const ItemDetailScreen = () => (
  <ScreenLayout title="ItemDetail">{null}</ScreenLayout>
);
