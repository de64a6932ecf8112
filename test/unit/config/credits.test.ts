import { dependencies } from '../../../package.json';
import licenseNotices from '../../../src/assets/licenseNotices.json';
import { CREDIT_GROUPS } from '../../../src/config/credits';
import { API_SOURCES } from '../../../src/config/sources';

it('credits every data provider', () => {
  const creditIds = CREDIT_GROUPS.flatMap(({ credits }) =>
    credits.map(({ id }) => id),
  );

  expect(creditIds).toEqual(expect.arrayContaining(Object.keys(API_SOURCES)));
});

// NOTICE.md says how to regenerate the notices.
it('has a license notice for every dependency', () => {
  const namesWithoutNotice = Object.keys(dependencies).filter(
    name => !licenseNotices.some(notice => notice.name === name),
  );

  expect(namesWithoutNotice).toEqual([]);
});
