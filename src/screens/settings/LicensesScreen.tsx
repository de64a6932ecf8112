import licenseNotices from '../../assets/licenseNotices.json';
import { CardList } from '../../components/settings/CardList';
import { LicenseRow } from '../../components/settings/LicenseRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { ScreenLayout } from '../common/ScreenLayout';

export const LicensesScreen = () => {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('settings.licenses.title')} hidesOfflineBanner>
      <CardList
        data={licenseNotices}
        keyExtractor={({ name }) => name}
        renderCard={notice => <LicenseRow {...notice} />}
      />
    </ScreenLayout>
  );
};
