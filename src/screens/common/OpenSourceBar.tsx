import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useLinks } from '../../hooks/useLinks';

export const OpenSourceBar = ({ url }: { url: string }) => {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  return (
    <BottomAction>
      <FilledButton
        label={t('common.openSource')}
        trailingIcon="open-in-new"
        onPress={() => openUrl(url)}
      />
    </BottomAction>
  );
};
