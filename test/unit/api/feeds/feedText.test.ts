import { readPlainTitle } from '../../../../src/api/feeds/feedText';
import { MAX_SUMMARY_HTML_LENGTH } from '../../../../src/api/limits';
import { parseItem } from './feedHelpers';

const TITLE = 'Port closes';

const readSummary = async (xml: string) =>
  (await parseItem(`<title>${TITLE}</title><description>${xml}</description>`))
    .summary;

describe('readPlainTitle', () => {
  it.each([
    [
      'Port&#39;s cranes idle as oil &amp; gas crews walk out',
      "Port's cranes idle as oil & gas crews walk out",
    ],
    ['Ash cloud closes airport &#127755;', 'Ash cloud closes airport 🌋'],
    ['Storm nears coast &#99999999;', 'Storm nears coast \ufffd'],
    ['C&ocirc;te d&#x2019;Ivoire&nbsp;votes', 'Côte d’Ivoire votes'],
    ['Mayor&#146;s plan', 'Mayor’s plan'],
    ['AT&T outage', 'AT&T outage'],
    ['<![CDATA[Oil &amp; gas]]> prices', 'Oil & gas prices'],
  ])('decodes %j', (xml, expected) => {
    expect(readPlainTitle(xml)).toBe(expected);
  });

  it('decodes an escaped angle bracket only once', () => {
    expect(
      readPlainTitle('Mail flaw abuses the &amp;lt;img&amp;gt; element'),
    ).toBe('Mail flaw abuses the &lt;img&gt; element');
  });

  it('decodes punctuation that the publisher escaped twice', () => {
    expect(readPlainTitle('Navy&amp;#8217;s new boat')).toBe('Navy’s new boat');
  });

  it('removes formatting tags', () => {
    expect(readPlainTitle('<![CDATA[<em>Aurora</em><br>docks]]>')).toBe(
      'Aurora docks',
    );
  });

  it.each([
    '&lt;div class="x"&gt;Port closes',
    '<h2>Port</h2><mark>closes</mark>',
    'Port closes<script>run()</script>',
  ])('removes the markup of %j', xml => {
    expect(readPlainTitle(xml)).toBe('Port closes');
  });

  it('keeps a tag that is the subject of the headline', () => {
    expect(readPlainTitle('Flaw in &lt;script&gt; parsing')).toBe(
      'Flaw in <script> parsing',
    );
  });
});

describe('summary', () => {
  it.each([
    [
      '&lt;p&gt;One.&lt;/p&gt;&lt;p&gt;Two &amp;amp; three.&lt;/p&gt;',
      'One. Two & three.',
    ],
    [
      '<![CDATA[The <a href="/x">port</a>&#8217;s cranes.]]>',
      'The port’s cranes.',
    ],
    [
      '<![CDATA[Use &lt;b&gt; when 1 < 2 and 3 > 2.]]>',
      'Use <b> when 1 < 2 and 3 > 2.',
    ],
    [
      '<![CDATA[<style>p{}</style><script>run()</script><!-- a > b -->Text.]]>',
      'Text.',
    ],
    [
      '<![CDATA[<figure><img src="a"><figcaption>Photo</figcaption></figure>Text.]]>',
      'Text.',
    ],
  ])('converts %j to text', async (xml, expected) => {
    expect(await readSummary(xml)).toBe(expected);
  });

  it.each([
    'The post Port closes appeared first on Example Wire.',
    'The post Port clo',
    '[&#8230;] The post Port closes first appeared on Example Wire.',
    '[...]',
    'Continue reading...',
    'Read more »',
    'DW has more.',
  ])('removes the tail %j', async tail => {
    expect(await readSummary(`Ships wait. ${tail}`)).toBe('Ships wait.');
  });

  it.each(['WASHINGTON, Jan. 8 (Yonhap) --', 'Taipei, Oct. 16 (CNA)'])(
    'removes the dateline %j',
    async dateline => {
      expect(await readSummary(`${dateline} Ships wait.`)).toBe('Ships wait.');
    },
  );

  it('keeps a sentence that only starts like an attribution', async () => {
    const text = 'Ships wait. The post office is shut.';

    expect(await readSummary(text)).toBe(text);
  });

  it('marks a sentence that the publisher truncated', async () => {
    expect(await readSummary('Ships wait outside the [...]')).toBe(
      'Ships wait outside the…',
    );
  });

  it('returns nothing for a summary that repeats the title', async () => {
    expect(await readSummary(TITLE)).toBe('');
  });

  it('leaves no partial tag where it truncates long markup', async () => {
    const image = `<img src="data:${'A'.repeat(MAX_SUMMARY_HTML_LENGTH)}">`;

    expect(await readSummary(`<![CDATA[Text.${image}]]>`)).toBe('Text.');
  });
});
