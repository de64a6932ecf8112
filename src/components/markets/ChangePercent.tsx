import type { InstrumentDefinition } from '../../config/instruments';
import { AppText } from '../common/AppText';
import { getChangeTextColor } from './changeColors';
import { useMarketFormatters } from './useMarketFormatters';

interface ChangePercentProps {
  instrument: InstrumentDefinition;
  changePct: number | null;
}

export const ChangePercent = ({
  instrument,
  changePct,
}: ChangePercentProps) => (
  <AppText
    variant="caption"
    weight="semiBold"
    color={getChangeTextColor(changePct)}
    isNumeric
  >
    {useMarketFormatters(instrument).formatPercent(changePct)}
  </AppText>
);
