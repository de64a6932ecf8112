import { ScreenLayout } from '../common/ScreenLayout';

export const LogScreen = () => <ScreenLayout title="Log">{null}</ScreenLayout>;
