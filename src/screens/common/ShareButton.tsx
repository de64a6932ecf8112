import { IconButton } from '../../components/common/IconButton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useLinks } from '../../hooks/useLinks';
import type { ColorName } from '../../theme/themes';
import type { ShareContent } from '../../types/dependencies.types';

interface ShareButtonProps {
  color?: ColorName;
  /** Called when the button is pressed. */
  buildContent(): ShareContent;
}

export const ShareButton = ({ color, buildContent }: ShareButtonProps) => {
  const { t } = useTranslation();
  const { shareText } = useLinks();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      color={color}
      onPress={() => shareText(buildContent())}
    />
  );
};
