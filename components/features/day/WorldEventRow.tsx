import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenUrl } from '@/components/shared/useOpenUrl';
import { EVENT_YEAR_WIDTH, WorldEventText } from '@/components/shared/worldEvents/WorldEventText';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useAddWorldEventMutation } from '@/store/api/worldEventEndpoints';
import type { WorldEvent } from '@/types/worldEvents';
import { buildDate } from '@/utils/dates';
import { getEventMemoryId } from '@/utils/worldEvents/events';

interface WorldEventRowProps {
  event: WorldEvent;
  isAdded: boolean;
}

export function WorldEventRow({ event, isAdded }: WorldEventRowProps): ReactNode {
  const { t } = useTranslation(['worldEvents', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const openUrl = useOpenUrl();

  return (
    <View testID="world-event" style={styles.row}>
      <WorldEventText event={event} />
      <View style={styles.footer}>
        <TactilePressable
          role="link"
          feedback="dim"
          aria-label={t('source')}
          accessibilityHint={event.text}
          onPress={() => openUrl(event.sourceUrl)}
          style={[styles.action, styles.source]}
        >
          <Text variant="caption" tone="secondary" style={styles.sourceLabel}>
            {t('source')}
          </Text>
        </TactilePressable>
        <IconLabel
          leading={<ColorDot color={colors.category[event.category]} />}
          label={t(`common:categories.${event.category}`)}
        />
        <AddEventButton event={event} isAdded={isAdded} />
      </View>
    </View>
  );
}

/** Adds the event, or opens its memory once it is added. */
function AddEventButton({ event, isAdded }: WorldEventRowProps): ReactNode {
  const { t } = useTranslation('worldEvents');
  const styles = useStyles();
  const navigation = useNavigation();
  const haptics = useHaptics();
  const { formatDate } = useDateFormatter();
  const getErrorMessage = useErrorMessage();
  const [addWorldEvent] = useAddWorldEventMutation();
  const label = t(isAdded ? 'added' : 'add');
  const tone = isAdded ? 'success' : 'accent';

  async function addEvent(): Promise<void> {
    const { error } = await addWorldEvent(event);
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
      return;
    }
    haptics.play('success');
    const date = formatDate(buildDate(event.year, event.monthDay));
    showToast({ message: t('addedOn', { date }), tone: 'success' });
  }

  function openMemory(): void {
    navigation.navigate('MemoryDetail', { memoryId: getEventMemoryId(event.id) });
  }

  return (
    <TactilePressable
      feedback="dim"
      aria-label={label}
      accessibilityHint={event.text}
      onPress={isAdded ? openMemory : addEvent}
      style={[styles.action, styles.add]}
    >
      <Icon name={isAdded ? 'check-circle' : 'calendar-plus'} size={15} tone={tone} />
      <Text variant="captionStrong" tone={tone} style={styles.addLabel}>
        {label}
      </Text>
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -spacing.sm },
  action: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 5 },
  source: { minWidth: EVENT_YEAR_WIDTH, paddingRight: spacing.sm },
  sourceLabel: { textDecorationLine: 'underline' },
  add: { marginLeft: 'auto', paddingLeft: spacing.xs, maxWidth: '100%' },
  addLabel: { flexShrink: 1 },
}));
