import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { Song } from '@/types/journal';
import { buildManualSong, validateSongForm, type SongFormValues } from '@/utils/songs';

interface SongFormProps {
  editedSong: Song | null;
  values: SongFormValues;
  onChange: (values: SongFormValues) => void;
  onSubmit: (song: Song) => void;
}

export function SongForm({ editedSong, values, onChange, onSubmit }: SongFormProps): ReactNode {
  const { t } = useTranslation('songs', { keyPrefix: 'form' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validateSongForm(values);

  function getFieldProps(field: keyof SongFormValues): ComponentProps<typeof TextField> {
    const error = hasSubmitted ? errors[field] : undefined;
    return {
      label: t(field),
      value: values[field],
      error: error && t(`errors.${error}`),
      onChangeText: (text) => onChange({ ...values, [field]: text }),
    };
  }

  function submitSong(): void {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    onSubmit({ ...buildManualSong(values), favourite: editedSong?.favourite ?? false });
  }

  return (
    <>
      <TextField {...getFieldProps('title')} autoCapitalize="words" autoFocus={!editedSong} />
      <TextField {...getFieldProps('artist')} autoCapitalize="words" />
      <TextField
        {...getFieldProps('link')}
        hint={t('linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('submit')} onPress={submitSong} />
    </>
  );
}
