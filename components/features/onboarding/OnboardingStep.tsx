import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedArea } from '@/components/layout/FittedArea';
import { BuiltInCategorySwitches } from '@/components/shared/BuiltInCategorySwitches';
import { DecorativeDial } from '@/components/shared/dial/DecorativeDial';
import { WorldEventPreferences } from '@/components/shared/worldEvents/WorldEventPreferences';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { LockedJournalArtwork } from './LockedJournalArtwork';
import { PrintsArtwork } from './PrintsArtwork';

export const ONBOARDING_STEPS = ['circle', 'memories', 'privacy', 'categories', 'region'] as const;

type Step = (typeof ONBOARDING_STEPS)[number];

const ARTWORK_BY_STEP = { circle: DecorativeDial, memories: PrintsArtwork, privacy: LockedJournalArtwork };
const MIN_ARTWORK_SIZE = 200;
const FRAME_INSET = 12;

export const OnboardingStep = memo(function OnboardingStep({ step }: { step: Step }) {
  const styles = useStyles();

  if (step === 'categories' || step === 'region') {
    return (
      <>
        <StepTexts step={step} align="left" />
        {step === 'categories' ? <BuiltInCategorySwitches /> : <WorldEventPreferences />}
      </>
    );
  }

  const Artwork = ARTWORK_BY_STEP[step];
  return (
    <Card borderRadius={radii.group} style={styles.card}>
      <View style={styles.frame} />
      <FittedArea minHeight={MIN_ARTWORK_SIZE}>
        {({ width, height }) => (
          <View aria-hidden>
            <Artwork size={Math.min(width, height)} />
          </View>
        )}
      </FittedArea>
      <StepTexts step={step} align="center" />
    </Card>
  );
});

function StepTexts({ step, align }: { step: Step; align: 'left' | 'center' }): ReactNode {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="title" align={align} style={styles.title}>
        {t(`${step}.title`)}
      </Text>
      <Text variant="note" tone="secondary" align={align}>
        {t(`${step}.message`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: {
    flexGrow: 1,
    gap: spacing.screen,
    paddingHorizontal: 28,
    paddingTop: spacing.section,
    paddingBottom: 36,
  },
  frame: {
    position: 'absolute',
    inset: FRAME_INSET,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.brass,
  },
  texts: { gap: spacing.sm },
  title: { fontSize: 30, lineHeight: 36 },
}));
