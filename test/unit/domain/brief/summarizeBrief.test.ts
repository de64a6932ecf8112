import { summarizeBrief } from '../../../../src/domain/brief/summarizeBrief';
import { createI18n } from '../../../../src/i18n/createI18n';
import { createFormatters } from '../../../../src/i18n/formatters';
import { formatStatements } from '../../../../src/screens/brief/formatSummary';
import { buildEvent, buildStory } from '../../../builders';

const { t } = createI18n('en');

const buildStories = (...countryCodes: string[]) =>
  countryCodes.map(countryCode => buildStory({ countryCode, severity: 4 }));

const CLAIMED_STORY = buildStory({
  countryCode: 'SD',
  severity: 5,
  deathCount: 34,
});
const MAJOR_STORY = {
  ...CLAIMED_STORY,
  reports: [CLAIMED_STORY.lead, buildEvent({ sourceDomain: 'daily.example' })],
};
const LEVANT = {
  id: 'levant',
  posture: 'High',
  coverage: { isProvisional: false },
};

// prettier-ignore
it.each([
  ['', {}],
  ['Serious news in Sudan and Mali.', { seriousStories: buildStories('SD', 'ML', 'SD') }],
  ['Serious news in the Philippines.', { seriousStories: buildStories('PH') }],
  ['Serious news in the Red Sea.', { seriousStories: [buildStory({ countryCode: null, locationName: 'Red Sea' })] }],
  ['34 reported dead in Sudan. Serious news in Mali.', { seriousStories: [MAJOR_STORY, ...buildStories('ML')] }],
  ['Serious news in Sudan. Reporting on Oman is surging.', { seriousStories: buildStories('SD'), surges: [{ countryCode: 'SD' }, { countryCode: 'OM' }] }],
  ['Serious news in Sudan.', { seriousStories: [CLAIMED_STORY] }],
  ['Serious news in Mali and Sudan.', { seriousStories: [...buildStories('ML'), MAJOR_STORY], watchedSections: [{ stories: buildStories('ML') }] }],
  ['Serious news in Iran and Sudan.', { seriousStories: [buildStory({ countryCode: 'IR', severity: 5 }), MAJOR_STORY] }],
  ['Levant rose to High.', { postureChanges: [{ theater: LEVANT, isRise: true }] }],
])('composes the heading "%s"', (expectedHeading, input) => {
  const statements = summarizeBrief({ seriousStories: [], watchedSections: [], surges: [], postureChanges: [], ...input });

  expect(formatStatements(statements, t, createFormatters(t, 'en', true))).toBe(expectedHeading);
});
