import { getInitials } from './initials';

test.each([
  ['Prof. Dr. Eva Maria Brandt', 'EB'],
  ['deniz Şahin-Łukasiewicz', 'DŞ'],
  [' Brandt ', 'B'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
