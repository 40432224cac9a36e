import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useSyncAction } from '@/hooks/useSyncAction';
import { useAppDispatch } from '@/store/hooks';

import { sendCode, type CodeDelivery } from './sendCode';
import { SignInLayout } from './SignInLayout';

/** Catches slips only: the server decides which addresses are valid. */
const emailSchema = z.string().trim().toLowerCase().regex(z.regexes.unicodeEmail);

interface EmailStepProps {
  serverUrl: string;
  email: string;
  onChangeEmail: (email: string) => void;
  onBack: () => void;
  onCodeSent: (delivery: CodeDelivery) => void;
}

export function EmailStep({
  serverUrl,
  email,
  onChangeEmail,
  onBack,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { runAction, isRunning, failure, failureMessage, clearFailure } = useSyncAction();
  const [isMalformed, setIsMalformed] = useState(false);

  function changeEmail(text: string): void {
    onChangeEmail(text);
    setIsMalformed(false);
    clearFailure();
  }

  function submitEmail(): void {
    const result = emailSchema.safeParse(email);
    if (!result.success) return setIsMalformed(true);
    runAction(async () => onCodeSent(await dispatch(sendCode(serverUrl, result.data))));
  }

  return (
    <SignInLayout
      icon="at-sign"
      title={t('signIn.email.title')}
      message={t('signIn.email.message')}
      serverUrl={serverUrl}
      onBack={onBack}
    >
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        value={email}
        error={isMalformed || failure?.code === 'invalidRequest' ? t('signIn.email.invalid') : failureMessage}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={email === ''}
      />
      <Button label={t('signIn.email.submit')} isLoading={isRunning} onPress={submitEmail} />
    </SignInLayout>
  );
}
