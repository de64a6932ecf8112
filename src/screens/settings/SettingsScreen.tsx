import { useTranslation } from '../../contexts/TranslationContext';
import { BackupSection } from '../backup/BackupSection';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('common.settings')} hidesOfflineBanner>
      <ScrollContent>
        <GeneralSection />
        <BackupSection />
        <DataSection />
        <AboutSection />
      </ScrollContent>
    </ScreenLayout>
  );
};
