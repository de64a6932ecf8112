import type { Deployment } from '../../types/deployment.types';
import type { WorldEvent } from '../../types/event.types';
import { filterStable } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';

const REPEATED_REPORT_WINDOW_MS = 2 * DAY_MS;

const isSameMovement = (a: Deployment, b: Deployment): boolean =>
  a.origin === b.origin &&
  a.assetType === b.assetType &&
  a.locationName === b.locationName &&
  (a.operatorCode === b.operatorCode ||
    a.operatorCode === null ||
    b.operatorCode === null) &&
  Math.abs(a.reportedAt - b.reportedAt) <= REPEATED_REPORT_WINDOW_MS;

/** Keeps one row for a movement: its first report, or the first that names the operator. */
const addDeployment = (
  deployments: Deployment[],
  report: Deployment,
): Deployment[] => {
  const stored = deployments.find(other => isSameMovement(other, report));
  if (!stored) {
    return [...deployments, report];
  }
  return stored.operatorCode === null && report.operatorCode !== null
    ? deployments.map(other => (other === stored ? report : other))
    : deployments;
};

/** Makes `report` the deployment of `event`. Null withdraws one that a corrected headline had reported. */
export const replaceHeadlineDeployment = (
  deployments: Deployment[],
  { id, publishedAt }: WorldEvent,
  report: Deployment | null,
): Deployment[] => {
  const current = report && { ...report, id, reportedAt: publishedAt };
  const others = filterStable(
    deployments,
    stored =>
      stored.id !== id || (current !== null && isSameMovement(stored, current)),
  );
  return current ? addDeployment(others, current) : others;
};

/** Replaces the rows of the stored fleet tracker if `trackerRows` come from a newer one. */
export const replaceFleetTracker = (
  deployments: Deployment[],
  trackerRows: readonly Deployment[],
): Deployment[] => {
  const storedRow = deployments.find(({ origin }) => origin === 'fleetTracker');
  if (
    trackerRows.length === 0 ||
    (storedRow && storedRow.reportedAt >= trackerRows[0].reportedAt)
  ) {
    return deployments;
  }
  return [
    ...deployments.filter(({ origin }) => origin !== 'fleetTracker'),
    ...trackerRows,
  ];
};
