import type { Deployment } from '../../types/deployment.types';
import { DAY_MS } from '../../utils/time';

const REPEATED_REPORT_WINDOW_MS = 2 * DAY_MS;

const isSameMovement = (a: Deployment, b: Deployment): boolean =>
  a.origin === b.origin &&
  a.assetType === b.assetType &&
  a.locationName === b.locationName &&
  Math.abs(a.reportedAt - b.reportedAt) <= REPEATED_REPORT_WINDOW_MS;

/** Adds `report` unless another outlet has reported the same movement. */
export const addHeadlineDeployment = (
  deployments: Deployment[],
  report: Deployment,
): Deployment[] =>
  deployments.some(other => isSameMovement(other, report))
    ? deployments
    : [...deployments, report];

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
