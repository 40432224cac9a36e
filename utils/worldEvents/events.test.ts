import { buildEventRecord } from '@/test/fakes/createFakeWorldEvents';

import { buildWorldEvent, getWikipediaUrl, orderEvents } from './events';

function buildEvent(fields = {}, language = 'en') {
  return buildWorldEvent(buildEventRecord(fields), '07-20', language);
}

test('the id is the month-day, the year and a hash that never changes', () => {
  expect(buildEvent().id).toBe('07-20:1976:93169b71');
});

test('the id and the category do not depend on the language', () => {
  const { id, category } = buildEvent();

  expect(buildEvent({ text: 'Eine Sonde landet.' }, 'de')).toMatchObject({ id, category });
});

test('French text has no-break spaces beside guillemets and before a semicolon', () => {
  const { text } = buildEvent({ text: 'Elle chante « La Mer » ; il pleut.' }, 'fr');

  expect(text).toBe('Elle chante «\u00A0La Mer\u00A0»\u00A0; il pleut.');
});

test('the source URL escapes the article title', () => {
  expect(getWikipediaUrl('Who Are You?')).toBe('https://en.wikipedia.org/wiki/Who_Are_You%3F');
});

test('orderEvents puts the chosen country first, then the newest', () => {
  const events = [
    buildEvent({ year: 1900 }),
    buildEvent({ year: 1800, countries: ['FI'] }),
    buildEvent({ year: 2000 }),
  ];

  expect(orderEvents(events, 'FI').map(({ year }) => year)).toEqual([1800, 2000, 1900]);
});

test('orderEvents keeps the first of two events with one id', () => {
  const bundledEvent = buildEvent();

  expect(orderEvents([bundledEvent, buildEvent({ text: 'Other wording.' })], 'US')).toEqual([bundledEvent]);
});
