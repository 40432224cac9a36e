import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { useUnfilteredWorldEvents } from '@/hooks/useWorldEvents';
import type { MonthDay } from '@/types/dates';
import { isMonthDay } from '@/utils/dates';

import { useOpenUrl } from '../useOpenUrl';

/** Links to the source of an added world event. Renders nothing if no source has the event. */
export function EventSourceRow({ eventId }: { eventId: string }): ReactNode {
  // The id comes from sync or from a restored file, so it can have any format.
  const [monthDay = ''] = eventId.split(':');
  return isMonthDay(monthDay) && <SourceLink eventId={eventId} monthDay={monthDay} />;
}

function SourceLink({ eventId, monthDay }: { eventId: string; monthDay: MonthDay }): ReactNode {
  const { t } = useTranslation('worldEvents');
  const openUrl = useOpenUrl();
  const event = useUnfilteredWorldEvents(monthDay).events.find(({ id }) => id === eventId);
  if (!event) return null;
  return (
    <SectionRow
      icon="external-link"
      title={t('readSource')}
      subtitle={event.sourceUrl.split('/')[2]}
      onPress={() => openUrl(event.sourceUrl)}
    />
  );
}
