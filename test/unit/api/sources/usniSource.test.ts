import { createUsniSource } from '../../../../src/api/sources/usniSource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const FEED_BODY = readFixture('usni.xml');

const fetchUsni = (body = FEED_BODY) =>
  createUsniSource(createStubClient(body), {
    id: 'usni',
    url: 'https://fleet.example/feed',
  }).fetchEvents(buildSourceRequest());

describe('createUsniSource', () => {
  it('lists each ship once, with its theater and reported area', async () => {
    const { deployments = [] } = await fetchUsni();

    expect(
      deployments.map(row => [
        row.unitName,
        row.assetType,
        row.theaterId,
        row.locationName,
      ]),
    ).toEqual([
      [
        'USS Heron Point (LHA-21)',
        'amphibious',
        'taiwan-strait',
        'Philippine Sea',
      ],
      ['USS Alder Sound (DDG-181)', 'warship', 'levant', 'Mediterranean Sea'],
      ['USS Pike-Saint Anne (SSN-901)', 'submarine', 'red-sea-horn', 'Red Sea'],
      [
        'USS Jane Q. Meridian (CVN-91)',
        'carrier',
        'persian-gulf',
        'Arabian Sea',
      ],
    ]);
  });

  it('gives a deployment the date and link of the newest tracker', async () => {
    const { deployments = [] } = await fetchUsni();

    expect(deployments[0]).toMatchObject({
      origin: 'fleetTracker',
      reportedAt: Date.UTC(2027, 0, 4, 19),
      sourceUrl: 'https://fleet.example/2027/01/04/tracker',
    });
  });

  it.each([
    ['in a caption', 'usni:DDG-191'],
    ['that has departed since the older tracker', 'usni:DDG-186'],
    ['in an ordinary article', 'usni:DDG-190'],
    ['outside every theater', 'usni:CVN-93'],
  ])('omits a ship %s', async (_, id) => {
    const { deployments = [] } = await fetchUsni();

    expect(deployments.map(row => row.id)).not.toContain(id);
  });

  it.each([
    ['Eastern Mediterranean', 'levant'],
    ['Caribbean', 'caribbean'],
    ['St. Thomas, U.S. Virgin Islands', 'caribbean'],
    ['Okinawa, Japan', 'taiwan-strait'],
    ['Busan, South Korea', 'korean-peninsula'],
  ])('assigns the area %s to %s', async (locationName, theaterId) => {
    const { deployments = [] } = await fetchUsni(
      FEED_BODY.replace('Philippine Sea', locationName),
    );

    expect(deployments[0]).toMatchObject({ locationName, theaterId });
  });

  it.each([
    '<p><strong>In the Arabian Sea</strong></p>',
    '<p class="area"><b>In the Arabian Sea&nbsp;<br /></b></p>',
    '<h3><strong>In the Arabian Sea</strong></h3>',
  ])('reads %s as an area heading', async heading => {
    const { deployments = [] } = await fetchUsni(
      FEED_BODY.replace('<h2>In the Arabian Sea</h2>', heading),
    );

    expect(deployments[3]).toMatchObject({
      id: 'usni:CVN-91',
      theaterId: 'persian-gulf',
    });
  });

  it('returns news and no deployments for a feed without a tracker', async () => {
    const response = await fetchUsni(readFixture('rss.xml'));

    expect(response.records).toHaveLength(2);
    expect(response.deployments).toBeUndefined();
  });

  it('reports a tracker whose layout it cannot read', async () => {
    const response = await fetchUsni(FEED_BODY.replaceAll('h2>', 'div>'));

    expect(response.deployments).toBeUndefined();
    expect(response.skipReasons).toEqual([
      expect.stringContaining('no area headings'),
    ]);
  });
});
