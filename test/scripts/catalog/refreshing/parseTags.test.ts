import { parseStars, parseWebsite } from '../../../../scripts/catalog/refreshing/parseTags';

test.each([
  ['3', 3],
  ['4S', 4],
  ['4-5', 4],
  ['3.5', 3],
  ['4 Sterne', 4],
  ['***', 3],
  ['★★★★ Superior', 4],
  ['0', null],
  ['7', null],
  ['10', null],
  ['yes', null],
  [undefined, null],
])('reads the stars tag %p as %p', (tag, expected) => {
  expect(parseStars(tag)).toBe(expected);
});

test.each([
  ['http://example.com/rooms', 'http://example.com/rooms'],
  [' www.example.com ', 'https://www.example.com'],
  ['https://a.example; https://b.example', 'https://a.example'],
  ['no', null],
  ['info@example.com', null],
  ['mailto:info@example.com', null],
  ['htp://example.com', null],
  ['javascript:alert(1)', null],
  ['see example.com', null],
  [undefined, null],
])('reads the website tag %p as %p', (tag, expected) => {
  expect(parseWebsite([tag])).toBe(expected);
});
