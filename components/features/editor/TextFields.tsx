import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTextInputTheme } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles } from '@/hooks/useTheme';
import { countCodePoints } from '@/utils/text';

const NOTE_LINE_HEIGHT = 29;
/** With these counts a blank form ends at the bottom of the screen. */
const MIN_NOTE_LINE_COUNTS = { short: 4, regular: 9 };
/** The counter appears once this fraction of the limit is used. */
const COUNTER_THRESHOLD = 0.85;

interface TextFieldsProps {
  title: string;
  note: string;
  onChange: (changes: { title: string } | { note: string }) => void;
}

/** The title and the ruled note. Neither has a `maxLength`, which would cut pasted text short without a message. */
export function TextFields({ title, note, onChange }: TextFieldsProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const themeProps = useTextInputTheme();
  const minLineCount = MIN_NOTE_LINE_COUNTS[useIsShortWindow() ? 'short' : 'regular'];
  const noteInput = useRef<TextInput>(null);
  const [noteHeight, setNoteHeight] = useState(0);
  const [lineHeight, setLineHeight] = useState(NOTE_LINE_HEIGHT);
  // Large text gets fewer lines in the same space.
  const minNoteHeight = Math.ceil((minLineCount * NOTE_LINE_HEIGHT) / lineHeight) * lineHeight;

  return (
    <View style={styles.fields}>
      <TextInput
        {...themeProps}
        aria-label={t('title.label')}
        placeholder={t('title.placeholder')}
        value={title}
        onChangeText={(text) => onChange({ title: text.replace(/[\r\n]+/g, ' ') })}
        multiline
        scrollEnabled={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => noteInput.current?.focus()}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, styles.title]}
      />
      <LengthCounter text={title} limit={MAX_TITLE_LENGTH} />
      <View onLayout={({ nativeEvent }) => setNoteHeight(nativeEvent.layout.height)}>
        {/* Measures one line, because Android's font scaling is not linear. */}
        <Text
          aria-hidden
          variant="note"
          onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height || NOTE_LINE_HEIGHT)}
          style={styles.lineProbe}
        >
          {'\u00A0'}
        </Text>
        <RuledLines lineCount={Math.round(noteHeight / lineHeight)} lineHeight={lineHeight} />
        <TextInput
          {...themeProps}
          ref={noteInput}
          aria-label={t('note.label')}
          placeholder={t('note.placeholder')}
          value={note}
          onChangeText={(text) => onChange({ note: text })}
          multiline
          scrollEnabled={false}
          style={[styles.input, styles.note, { minHeight: minNoteHeight }]}
        />
      </View>
      <LengthCounter text={note} limit={MAX_NOTE_LENGTH} />
    </View>
  );
}

const RuledLines = memo(function RuledLines(props: { lineCount: number; lineHeight: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.rules]}>
      {Array.from({ length: props.lineCount }, (_, index) => (
        <View key={index} style={[styles.rule, { height: props.lineHeight }]} />
      ))}
    </View>
  );
});

function LengthCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const { t } = useTranslation('editor');
  const length = countCodePoints(text);
  const excessMessage = length > limit ? t('length.exceeded', { count: length - limit }) : undefined;
  useAnnouncement(excessMessage);
  if (length < limit * COUNTER_THRESHOLD) return null;

  return excessMessage ? (
    <Text role="alert" variant="captionStrong" tone="accent" align="right">
      {excessMessage}
    </Text>
  ) : (
    <Text variant="caption" tone="secondary" align="right">
      {t('length.used', { length, limit })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing, typography }) => ({
  fields: { gap: spacing.xs, marginTop: -spacing.xs },
  input: {
    padding: 0,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  title: { ...typography.memoryTitle, minHeight: sizes.touchTarget, paddingTop: 6 },
  note: { ...typography.note, lineHeight: NOTE_LINE_HEIGHT, position: 'relative' },
  lineProbe: { position: 'absolute', opacity: 0, lineHeight: NOTE_LINE_HEIGHT },
  rules: { pointerEvents: 'none' },
  rule: { borderBottomWidth: 1, borderColor: colors.border },
}));
