import { formatPrice } from './price-format';

test.each([
  [169000, 'en', '€1,690'],
  [169000, 'de', '1.690\u00a0€'],
  [12950, 'de', '129,50\u00a0€'],
] as const)('formats %i cents in %s as %s', (cents, language, expected) => {
  expect(formatPrice(cents, language)).toBe(expected);
});
