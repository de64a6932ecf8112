import type { TFunction } from 'i18next';
import type { Coverage } from '../../types/coverage.types';

/** Names the cause and the collected share. Null if `coverage` is complete. */
export const formatCoverage = (
  { cause, share }: Coverage,
  t: TFunction,
): string | null =>
  cause &&
  t(`coverage.causes.${cause}`, {
    share:
      share > 0
        ? t('coverage.share', { percent: Math.round(100 * share) })
        : t('coverage.noShare'),
  });

/** The caveat in a shared text, whose recipient has no use for the cause. */
export const formatSharedCoverage = (
  { isProvisional, share }: Coverage,
  t: TFunction,
): string | null => {
  if (!isProvisional) {
    return null;
  }
  return share > 0
    ? t('coverage.shared', { percent: Math.round(100 * share) })
    : t('coverage.noShare');
};
