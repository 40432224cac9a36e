import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

const DOT_SIZE = 8;
const CURRENT_DOT_WIDTH = 26;

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const { t } = useTranslation('onboarding');
  const label = t('progress', { step: stepIndex + 1, stepCount });
  useChangeAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <StepDot key={index} isCurrent={index === stepIndex} />
      ))}
    </View>
  );
}

function StepDot({ isCurrent }: { isCurrent: boolean }): ReactNode {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, { duration: motion.fadeDurationMs }),
  }));
  const backgroundColor = isCurrent ? colors.accent : colors.borderStrong;
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
