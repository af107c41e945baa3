import fc from 'fast-check';
import parseRichText, {MAX_MARKUP_LENGTH} from '../../src/utils/parseRichText';

const getText = html =>
  parseRichText(html)
    .map(span => span.text)
    .join('');
const getUrls = html => parseRichText(html).flatMap(span => span.url ?? []);

test('keeps bold text and links as separate spans', () => {
  expect(
    parseRichText(
      'Meet <b>early</b>, <a href="https://example.org/a?b=1&amp;c=2">see map</a>',
    ),
  ).toEqual([
    {text: 'Meet ', isBold: false, url: null},
    {text: 'early', isBold: true, url: null},
    {text: ', ', isBold: false, url: null},
    {text: 'see map', isBold: false, url: 'https://example.org/a?b=1&c=2'},
  ]);
});

test('turns blocks, breaks and list items into lines', () => {
  expect(
    getText(
      '<br/><p> One\n two </p><ul><li>Fuel</li><li>Café</li></ul>End<br>',
    ),
  ).toBe('One two\n• Fuel\n• Café\nEnd');
});

test('links a bare URL without the punctuation after it', () => {
  expect(getUrls('Route (https://example.org/route).')).toEqual([
    'https://example.org/route',
  ]);
});

test.each([
  'file:///etc/hosts',
  'intent://scan',
  'tel:123',
  'leeward://proxy',
  '/relative',
])('shows a link to %s as plain text', href => {
  expect(parseRichText(`<a href="${href}">tap</a>`)).toEqual([
    {text: 'tap', isBold: false, url: null},
  ]);
});

test('drops images, scripts and styles', () => {
  expect(
    getText(
      '<style>p{}</style><script>run()</script><img src="https://example.org/a.png">Hi',
    ),
  ).toBe('Hi');
});

test('keeps the text after an embedded image longer than MAX_MARKUP_LENGTH', () => {
  const image = `<img src="data:image/png;base64,${'A'.repeat(10 * MAX_MARKUP_LENGTH)}">`;

  expect(getText(`${image}After`)).toBe('After');
});

test('cuts text at MAX_MARKUP_LENGTH', () => {
  expect(getText('a'.repeat(2 * MAX_MARKUP_LENGTH))).toHaveLength(
    MAX_MARKUP_LENGTH,
  );
});

test('gives only openable URLs for any markup', () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom(
      '<a href="',
      '">',
      '</a>',
      '<b>',
      '</p>',
      '</br>',
      '<svg/>',
      'http://',
      'file://',
      '&amp;',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(
        getUrls(fragments.join('')).filter(
          url => !/^(https?|mumble|mailto):/i.test(url),
        ),
      ).toEqual([]);
    }),
    {seed: 1, numRuns: 300},
  );
});
