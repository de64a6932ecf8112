import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { ValueRow } from '../../components/common/ValueRow';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { useSourceRegionLabel } from '../../components/settings/useSourceRegionLabel';
import { useTranslation } from '../../contexts/TranslationContext';
import type { SourceDefinition } from '../../types/sourceStatus.types';

/** How the app uses the items of a news source. */
export const SourceRole = ({
  definition,
}: {
  definition: SourceDefinition;
}) => {
  const { t } = useTranslation();
  const regionLabel = useSourceRegionLabel(definition);
  const { isCustom, isScored, suppliesBreaking } = definition;
  return (
    <LabeledGroup title={t('settings.sourceDetail.role')}>
      <RowGroup>
        {!isCustom && (
          <ValueRow
            label={t('settings.sourceDetail.region')}
            value={regionLabel}
          />
        )}
        <ValueRow
          label={t('settings.sourceDetail.scores')}
          value={t(`settings.sourceDetail.${isScored ? 'scored' : 'unscored'}`)}
        />
        <ParagraphRow
          title={t('settings.sourceDetail.keptTitle')}
          message={t(
            suppliesBreaking
              ? 'settings.sourceDetail.keptWithBreaking'
              : 'settings.sourceDetail.keptWithoutBreaking',
          )}
        />
      </RowGroup>
    </LabeledGroup>
  );
};
