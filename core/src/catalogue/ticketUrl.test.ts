import {expect, test} from 'vitest';
import {isValidTicketUrl} from './ticketUrl';

test.each([
  'https://example.com',
  'HTTPS://tickets.example.com:8443/shows/1?date=2027-01-09#seats',
  'https://example.com/@theatre',
  'https://colón.example.com/función',
])('%s is a valid ticket link', url => {
  expect(isValidTicketUrl(url)).toBe(true);
});

test.each([
  '',
  'example.com',
  'http://example.com',
  'javascript:alert(1)',
  'https://',
  'https://user@example.com',
  'https://user:password@example.com',
  'https://example.com/two words',
])('"%s" is not a valid ticket link', url => {
  expect(isValidTicketUrl(url)).toBe(false);
});
