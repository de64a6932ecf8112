import { AppText } from '../../components/common/AppText';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { APP_NAME, APP_VERSION } from '../../config/appInfo';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export const AboutSection = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <LabeledGroup title={t('settings.about.title')}>
        <RowGroup>
          <ParagraphRow
            title={t('settings.about.privacyTitle')}
            message={t('settings.about.privacyMessage')}
            symbol={{ icon: 'shield-lock-outline', hue: 'green' }}
          />
          <ParagraphRow
            title={t('settings.about.networkTitle')}
            message={t('settings.about.networkMessage')}
            symbol={{ icon: 'eye-outline', hue: 'slate' }}
          />
          <ParagraphRow
            title={t('settings.about.translationTitle')}
            message={t('settings.about.translationMessage')}
            symbol={{ icon: 'web', hue: 'slate' }}
          />
          <ListRow
            title={t('settings.credits.title')}
            subtitle={t('settings.credits.summary')}
            symbol={{ icon: 'license', hue: 'slate' }}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
      </LabeledGroup>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('settings.about.version', { name: APP_NAME, version: APP_VERSION })}
      </AppText>
    </>
  );
};
