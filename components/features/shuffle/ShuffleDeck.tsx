import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type AreaSize, FittedArea } from '@/components/layout/FittedArea';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import type { ShuffleCard } from '@/store/slices/shuffle/loadShuffleCard';

import { CardBack } from './CardBack';
import { CardFace } from './CardFace';
import { DealtCard } from './DealtCard';

const MIN_HEIGHT = 340;
const MAX_CARD_WIDTH = 380;
const MAX_HEIGHT_TO_WIDTH = 1.5;
/** Room for the corners of the rotated cards. */
const CARD_MARGIN = { horizontal: 11, vertical: spacing.lg };
const STACK_ROTATIONS = ['3.5deg', '-3deg'];

interface ShuffleDeckProps {
  /** Undefined while the first card loads: the deck then lies face down. */
  card: ShuffleCard | undefined;
  onOpen: (memoryId: string) => void;
  onSwipe: () => void;
}

function getCardSize(area: AreaSize): AreaSize {
  const width = Math.min(area.width - 2 * CARD_MARGIN.horizontal, MAX_CARD_WIDTH);
  return { width, height: area.height - 2 * CARD_MARGIN.vertical };
}

export function ShuffleDeck({ card, onOpen, onSwipe }: ShuffleDeckProps): ReactNode {
  const { t } = useTranslation('ui');
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const { formatDate } = useDateFormatter();
  const getMemoryTitle = useMemoryTitle();
  useChangeAnnouncement(card && `${getMemoryTitle(card.memory)}, ${formatDate(card.memory.date)}`);
  // The previous card stays mounted under its key, so that its exit continues from the release point.
  const [cards, setCards] = useState<{ top?: ShuffleCard; discarded?: ShuffleCard }>({ top: card });
  if (card !== cards.top) {
    // A memory that was muted or deleted disappears at once, with no exit.
    const isRequested = card?.requestIndex !== cards.top?.requestIndex;
    setCards({ top: card, discarded: isRequested ? cards.top : cards.discarded });
  }
  const removeDiscardedCard = (key: string): void =>
    setCards((current) => (current.discarded?.key === key ? { top: current.top } : current));

  return (
    <FittedArea minHeight={MIN_HEIGHT * fontScale}>
      {(area) => {
        const { width, height } = getCardSize(area);
        const size = { width, height: Math.min(height, width * MAX_HEIGHT_TO_WIDTH * fontScale) };
        return (
          <View
            style={size}
            {...(!card && { accessible: true, role: 'progressbar', 'aria-label': t('loading') })}
          >
            {STACK_ROTATIONS.map((rotate) => (
              <Card key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]} />
            ))}
            <CardBack />
            {[cards.top, cards.discarded].map(
              (dealtCard) =>
                dealtCard && (
                  <DealtCard
                    key={dealtCard.key}
                    isDiscarded={dealtCard === cards.discarded}
                    onPress={() => onOpen(dealtCard.memory.id)}
                    onSwipe={onSwipe}
                    onExited={() => removeDiscardedCard(dealtCard.key)}
                  >
                    <CardFace
                      memory={dealtCard.memory}
                      width={size.width / fontScale}
                      height={size.height / fontScale}
                    />
                  </DealtCard>
                ),
            )}
          </View>
        );
      }}
    </FittedArea>
  );
}
