import { AppText } from '../../components/common/AppText';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Surface } from '../../components/common/Surface';
import { CreditRow } from '../../components/settings/CreditRow';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { CREDIT_GROUPS } from '../../config/credits';
import { FEED_SOURCES } from '../../config/sources';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLinks } from '../../hooks/useLinks';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';

export const CreditsScreen = () => {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { openUrl } = useLinks();
  const navigation = useAppNavigation();
  const names = formatList([
    ...new Set(FEED_SOURCES.map(({ publisher }) => publisher)),
  ]);

  return (
    <ScreenLayout title={t('settings.credits.title')} hidesOfflineBanner>
      <ScrollContent>
        <LabeledGroup title={t('settings.credits.news')}>
          <Surface>
            <ParagraphRow
              title={t('settings.credits.publishersTitle')}
              message={t('settings.credits.publishersMessage', { names })}
            />
          </Surface>
        </LabeledGroup>
        <LabeledGroup title={t('common.tabs.Map')}>
          <RowGroup>
            <ParagraphRow
              title={t('settings.credits.layersTitle')}
              message={t('settings.credits.layersMessage')}
            />
            <ParagraphRow
              title={t('settings.credits.baseMapTitle')}
              message={t('settings.credits.baseMapMessage')}
            />
          </RowGroup>
        </LabeledGroup>
        {CREDIT_GROUPS.map(({ id, credits }) => (
          <LabeledGroup key={id} title={t(`settings.credits.groups.${id}`)}>
            <RowGroup>
              {credits.map(credit => (
                <CreditRow
                  key={credit.id}
                  credit={credit}
                  onOpenUrl={openUrl}
                />
              ))}
            </RowGroup>
          </LabeledGroup>
        ))}
        <Surface>
          <ListRow
            title={t('settings.licenses.title')}
            subtitle={t('settings.licenses.summary')}
            symbol={{ icon: 'scale-balance', hue: 'slate' }}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Surface>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('settings.credits.disclaimer')}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
};
