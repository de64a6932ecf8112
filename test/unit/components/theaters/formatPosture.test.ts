import {
  formatPosture,
  getPostureHue,
} from '../../../../src/components/theaters/formatPosture';
import { createI18n } from '../../../../src/i18n/createI18n';

const { t } = createI18n('en');

const COVERAGES = {
  complete: { isProvisional: false, isCurrent: true },
  provisional: { isProvisional: true, isCurrent: true },
  outdated: { isProvisional: true, isCurrent: false },
};

it.each([
  ['Low', 'complete', false, 'Low', 'green'],
  ['Low', 'complete', true, 'Low · ongoing war', 'slate'],
  ['Low', 'provisional', false, 'Low so far', 'slate'],
  ['Low', 'outdated', true, 'Too little data', 'slate'],
  ['Guarded', 'complete', true, 'Guarded', 'blue'],
  ['Guarded', 'provisional', false, 'At least Guarded', 'blue'],
  ['High', 'outdated', false, 'At least High', 'orange'],
  ['Severe', 'provisional', false, 'Severe', 'red'],
])(
  'shows %s with %s coverage and hasWar %s as "%s" in %s',
  (posture, coverageName, hasWar, expectedLabel, expectedHue) => {
    const rating = { posture, coverage: COVERAGES[coverageName], hasWar };

    expect([formatPosture(rating, t), getPostureHue(rating)]).toEqual([
      expectedLabel,
      expectedHue,
    ]);
  },
);
