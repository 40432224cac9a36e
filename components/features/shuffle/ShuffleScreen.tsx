import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { useGetShuffleCardQuery, useGetShuffleMemoryCountQuery } from '@/store/api/shuffleEndpoints';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { cardRequested } from '@/store/slices/shuffle/shuffleSlice';
import { addDays } from '@/utils/dates';

import { ShuffleDeck } from './ShuffleDeck';

export function ShuffleScreen(): ReactNode {
  const { t } = useTranslation('shuffle');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const requestIndex = useAppSelector((state) => state.shuffle.requestIndex);
  const cardQuery = useGetShuffleCardQuery({ today, requestIndex });
  const countQuery = useGetShuffleMemoryCountQuery(today);
  const card = cardQuery.data;
  const requestCard = (): void => void dispatch(cardRequested());

  function retryQueries(): void {
    void cardQuery.refetch();
    void countQuery.refetch();
  }

  function getSubtitle(): string {
    const count = countQuery.data;
    if (!card || !count) return t('subtitle');
    if (count === 1) return t('onlyMemory');
    return card.seenCount >= count
      ? t('allSeen', { count })
      : t('seen', { seenCount: card.seenCount, count });
  }

  if (cardQuery.isError) {
    return (
      <ScrollScreen title={t('title')}>
        <ErrorState title={t('error.title')} message={t('error.message')} onAction={retryQueries} />
      </ScrollScreen>
    );
  }

  if (card === null) {
    return (
      <ScrollScreen title={t('title')}>
        <EmptyState
          illustration="shuffle"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          actionIcon="plus"
          onAction={() => navigation.navigate('Editor', { date: addDays(today, -1) })}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen title={t('title')} subtitle={getSubtitle()} contentStyle={styles.content}>
      <ShuffleDeck
        card={card}
        onOpen={(memoryId) => navigation.navigate('MemoryDetail', { memoryId })}
        onSwipe={requestCard}
      />
      <Button
        icon="shuffle"
        label={t('shuffleAgain')}
        isDisabled={!card}
        onPress={requestCard}
        style={styles.button}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  button: { alignSelf: 'center', minWidth: 248 },
});
