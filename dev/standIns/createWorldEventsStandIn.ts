import type { WorldEvents } from '@/services/worldEvents/types';
import { getWikipediaUrl } from '@/utils/worldEvents/events';

import { getSwitch } from '../switches';
import { simulateDelay } from './simulateDelay';

const RESPONSE_DELAY_MS = 150;

const SAMPLE_EVENTS = [
  {
    monthDay: '06-14',
    year: 1951,
    articleTitle: 'UNIVAC I',
    countries: ['US'],
    texts: {
      en: 'The UNIVAC I computer starts work for the US Census.',
      es: 'El ordenador UNIVAC I empieza a trabajar para el censo de EE. UU.',
      fr: 'L’ordinateur UNIVAC I entre au service du recensement américain.',
      de: 'Der Computer UNIVAC I nimmt die Arbeit für die US-Volkszählung auf.',
    },
  },
  {
    monthDay: '07-20',
    year: 1976,
    articleTitle: 'Viking 1',
    countries: ['US'],
    texts: {
      en: 'The Viking 1 spacecraft lands on Mars.',
      es: 'La sonda Viking 1 se posa en Marte.',
      fr: 'La sonde Viking 1 se pose sur Mars.',
      de: 'Die Sonde Viking 1 landet auf dem Mars.',
    },
  },
  {
    monthDay: '07-20',
    year: 1924,
    articleTitle: 'FIDE',
    countries: ['FR'],
    texts: {
      en: 'The world chess federation is founded in Paris.',
      es: 'Se funda en París la federación mundial de ajedrez.',
      fr: 'La Fédération internationale des échecs est fondée à Paris.',
      de: 'In Paris wird der Weltschachbund gegründet.',
    },
  },
];

/** Has extra events on 14 June and 20 July, and fails while the `offline` switch is on. */
export function createWorldEventsStandIn(): WorldEvents {
  return {
    async getEvents(requestedMonthDay, language) {
      await simulateDelay(RESPONSE_DELAY_MS);
      if (getSwitch('offline') === 'true') throw new TypeError('Network request failed');
      return SAMPLE_EVENTS.filter(({ monthDay }) => monthDay === requestedMonthDay).map(
        ({ year, articleTitle, countries, texts }) => ({
          year,
          articleTitle,
          countries,
          text: texts[language],
          englishText: texts.en,
          sourceUrl: getWikipediaUrl(articleTitle),
        }),
      );
    },
  };
}
