import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useAppDispatch } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

import { ONBOARDING_STEPS, OnboardingStep } from './OnboardingStep';
import { StepIndicator } from './StepIndicator';
import { useStepPager } from './useStepPager';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common', 'ui']);
  const dispatch = useAppDispatch();
  const { stepIndex, pageSize, showStep, scrollViewProps } = useStepPager();
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;

  function completeOnboarding(): void {
    dispatch(settingsChanged({ hasCompletedOnboarding: true }));
  }

  return (
    <Screen>
      <View style={styles.header}>
        <StepIndicator stepIndex={stepIndex} stepCount={ONBOARDING_STEPS.length} />
        {!isLastStep && (
          <Button
            variant="text"
            tone="secondary"
            label={t('skip')}
            onPress={completeOnboarding}
            style={styles.skip}
          />
        )}
      </View>
      <ScrollView {...scrollViewProps} style={styles.fill}>
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step} aria-hidden={index !== stepIndex} style={pageSize}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.page}
            >
              <OnboardingStep step={step} />
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {stepIndex > 0 && (
          <IconButton icon="chevron-left" label={t('ui:back')} onPress={() => showStep(stepIndex - 1)} />
        )}
        <Button
          label={t(isLastStep ? 'finish' : 'common:actions.continue')}
          onPress={isLastStep ? completeOnboarding : () => showStep(stepIndex + 1)}
          style={styles.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  skip: { marginRight: -spacing.sm },
  page: {
    flexGrow: 1,
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.screen,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
