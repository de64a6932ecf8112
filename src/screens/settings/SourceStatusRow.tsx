import { ListRow } from '../../components/common/ListRow';
import { SourceBadge } from '../../components/settings/SourceBadge';
import { getSourceSymbol } from '../../components/settings/sourceSymbols';
import type { SourceSummary } from '../../types/sourceSummary.types';
import { useSourceDescription } from './useSourceDescription';

interface SourceStatusRowProps {
  title: string;
  source: SourceSummary;
  onPress?(): void;
}

export const SourceStatusRow = ({
  source,
  ...rowProps
}: SourceStatusRowProps) => (
  <ListRow
    {...rowProps}
    subtitle={useSourceDescription(source)}
    symbol={getSourceSymbol(source)}
    badge={<SourceBadge source={source} />}
  />
);
