import type { Credit } from '../../config/credits';
import { useTranslation } from '../../contexts/TranslationContext';
import { getDomain } from '../../utils/url';
import { TextButton } from '../common/TextButton';
import { ParagraphRow } from './ParagraphRow';

interface CreditRowProps {
  credit: Credit;
  onOpenUrl(url: string): void;
}

export const CreditRow = ({
  credit: { id, name, url, license },
  onOpenUrl,
}: CreditRowProps) => {
  const { t } = useTranslation();
  const domain = getDomain(url);
  return (
    <ParagraphRow
      title={name}
      message={t(`settings.credits.descriptions.${id}`)}
      links={
        <>
          <TextButton
            role="link"
            label={domain}
            aria-label={t('settings.credits.websiteLabel', { name, domain })}
            icon="open-in-new"
            onPress={() => onOpenUrl(url)}
          />
          {license && (
            <TextButton
              role="link"
              label={license.name}
              aria-label={t('settings.credits.licenseLabel', {
                name,
                license: license.name,
              })}
              icon="scale-balance"
              onPress={() => onOpenUrl(license.url)}
            />
          )}
        </>
      }
    />
  );
};
