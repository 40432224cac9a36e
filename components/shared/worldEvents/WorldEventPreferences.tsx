import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/layout/OptionSheet';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { LANGUAGE_NAMES } from '@/constants/languageNames';
import { LANGUAGES } from '@/constants/languages';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useWorldEvents } from '@/hooks/useWorldEvents';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';
import { getCountryName } from '@/utils/countries';
import { getMonthDay } from '@/utils/dates';

import { CountrySheet } from './CountrySheet';
import { WorldEventsCard } from './WorldEventsCard';
import { WorldEventText } from './WorldEventText';

const PREVIEW_EVENT_COUNT = 2;

/** The country and language of world events, above a preview of today's events that follows each change. */
export function WorldEventPreferences({ footer }: { footer?: string }): ReactNode {
  const { t } = useTranslation('worldEvents');
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const { countryCode, language } = useAppSelector((state) => state.settings);
  const monthDay = getMonthDay(useToday());
  const { events } = useWorldEvents(monthDay);
  const [visibleSheet, setVisibleSheet] = useState<'country' | 'language' | null>(null);

  return (
    <>
      <SectionGroup footer={footer}>
        <SectionRow
          icon="map-pin"
          title={t('country.title')}
          value={getCountryName(countryCode, locale.language)}
          onPress={() => setVisibleSheet('country')}
        />
        <SectionRow
          icon="type"
          title={t('language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setVisibleSheet('language')}
        />
      </SectionGroup>
      {events.length > 0 && (
        <WorldEventsCard monthDay={monthDay}>
          {events.slice(0, PREVIEW_EVENT_COUNT).map((event) => (
            <WorldEventText key={event.id} event={event} />
          ))}
        </WorldEventsCard>
      )}
      <CountrySheet
        isVisible={visibleSheet === 'country'}
        onClose={() => setVisibleSheet(null)}
        selectedCode={countryCode}
        onSelect={(code) => dispatch(settingsChanged({ countryCode: code }))}
      />
      <OptionSheet
        isVisible={visibleSheet === 'language'}
        onClose={() => setVisibleSheet(null)}
        title={t('language.title')}
        subtitle={t('language.subtitle')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        selectedValue={language}
        onSelect={(value) => dispatch(settingsChanged({ language: value }))}
      />
    </>
  );
}
