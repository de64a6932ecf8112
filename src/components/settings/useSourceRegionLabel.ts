import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { SourceDefinition } from '../../types/sourceStatus.types';

/** Names the part of the world that a source reports on. */
export const useSourceRegionLabel = ({
  regionName,
  countryCodes,
}: SourceDefinition): string => {
  const { t } = useTranslation();
  const { formatCountry, formatList } = useFormatters();
  return regionName
    ? t(`settings.sources.regions.${regionName}`)
    : formatList(countryCodes?.map(formatCountry) ?? []);
};
