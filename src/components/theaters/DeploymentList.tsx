import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { IconName } from '../../theme/symbols';
import type { AssetType, Deployment } from '../../types/deployment.types';
import { getDomain } from '../../utils/url';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

const ASSET_ICONS: Record<AssetType, IconName> = {
  carrier: 'ferry',
  amphibious: 'ferry',
  warship: 'ferry',
  submarine: 'submarine',
  fighter: 'airplane',
  bomber: 'airplane',
  aircraft: 'airplane',
  helicopter: 'helicopter',
  drone: 'quadcopter',
  airDefense: 'radar',
  missile: 'rocket-launch',
  armor: 'tank',
  troops: 'account-group',
};

interface DeploymentListProps {
  deployments: readonly Deployment[];
  evaluatedAt: number;
  onOpenSource(url: string): void;
}

export const DeploymentList = ({
  deployments,
  evaluatedAt,
  onOpenSource,
}: DeploymentListProps) => {
  const { t } = useTranslation();
  const { formatCountry, formatDate, formatLocation } = useFormatters();

  return (
    <RowGroup>
      {deployments.length === 0 && (
        <ListRow
          symbol={{ icon: 'binoculars', hue: 'slate' }}
          title={t('theaters.deployments.emptyTitle')}
          subtitle={t('theaters.deployments.emptyMessage')}
        />
      )}
      {deployments.map(deployment => {
        const { assetType, unitName, operatorCode, reportedAt, sourceUrl } =
          deployment;
        const assetLabel = t(`theaters.assetTypes.${assetType}`);
        const name = unitName ?? assetLabel;
        const facts = [
          ...(unitName === null ? [] : [assetLabel]),
          formatLocation(deployment),
          formatDate(reportedAt, evaluatedAt),
          getDomain(sourceUrl),
        ];
        return (
          <ListRow
            key={deployment.id}
            role="link"
            symbol={{ icon: ASSET_ICONS[assetType], hue: 'slate' }}
            title={
              operatorCode
                ? t('theaters.deployments.withOperator', {
                    operator: formatCountry(operatorCode),
                    name,
                  })
                : name
            }
            subtitle={facts.join(' · ')}
            trailing={<Icon name="open-in-new" size={18} />}
            onPress={() => onOpenSource(sourceUrl)}
          />
        );
      })}
    </RowGroup>
  );
};
