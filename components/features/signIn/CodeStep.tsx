import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSyncAction } from '@/hooks/useSyncAction';
import { useAppDispatch } from '@/store/hooks';
import { startSession, verifyCode } from '@/store/slices/session/signIn';
import { revokeSession } from '@/store/slices/session/signOut';
import type { Session, SyncBinding } from '@/types/sync';
import { formatServerUrl } from '@/utils/serverUrl';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { sendCode, type CodeDelivery } from './sendCode';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  delivery: CodeDelivery;
  onBack: () => void;
  onCodeSent: (delivery: CodeDelivery) => void;
  onFinished: () => void;
}

function formatAccount({ email, serverUrl }: SyncBinding): string {
  return `${email} (${formatServerUrl(serverUrl)})`;
}

export function CodeStep({ delivery, onBack, onCodeSent, onFinished }: CodeStepProps): ReactNode {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { runAction, isRunning, failure, failureMessage, clearFailure } = useSyncAction();
  const [code, setCode] = useState('');
  const [accountChange, setAccountChange] = useState<{ session: Session; previousBinding: SyncBinding }>();
  const { serverUrl, email, resendAt } = delivery;
  useAnnouncement(failureMessage);

  async function completeSignIn(session: Session): Promise<void> {
    setAccountChange(undefined);
    await dispatch(startSession(session));
    onFinished();
  }

  function submitCode(enteredCode: string): void {
    runAction(async () => {
      const { session, previousBinding } = await dispatch(verifyCode(serverUrl, email, enteredCode));
      Keyboard.dismiss();
      if (previousBinding) setAccountChange({ session, previousBinding });
      else await completeSignIn(session);
    });
  }

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    clearFailure();
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function resendCode(): void {
    runAction(async () => {
      onCodeSent(await dispatch(sendCode(serverUrl, email)));
      setCode('');
      showToast({ message: t('signIn.code.resent'), tone: 'success' });
    });
  }

  function declineAccountChange(session: Session): void {
    setAccountChange(undefined);
    dispatch(revokeSession(session));
    onBack();
  }

  return (
    <SignInLayout
      icon="mail"
      title={t('signIn.code.title')}
      message={t('signIn.code.message', { email })}
      serverUrl={serverUrl}
      onBack={onBack}
    >
      <View style={styles.field}>
        <CodeInput
          label={t('signIn.code.label')}
          code={code}
          isInvalid={failure?.code === 'invalidCode' || failure?.code === 'codeExpired'}
          onChangeCode={changeCode}
        />
        {failureMessage && (
          <View accessible role="alert" style={styles.error}>
            <Icon name="alert-circle" size={16} tone="accent" />
            <Text variant="label" tone="accent" style={styles.errorText}>
              {failureMessage}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('signIn.code.submit')}
          isLoading={isRunning}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <ResendButton key={resendAt} resendAt={resendAt} onPress={resendCode} />
      </View>
      {accountChange && (
        <ConfirmationSheet
          isVisible
          title={t('signIn.accountChange.title')}
          message={t('signIn.accountChange.message', {
            previousAccount: formatAccount(accountChange.previousBinding),
            newAccount: formatAccount(accountChange.session),
          })}
          confirmLabel={t('signIn.accountChange.confirm')}
          onConfirm={() => runAction(() => completeSignIn(accountChange.session))}
          onClose={() => declineAccountChange(accountChange.session)}
        />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  error: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  errorText: { flexShrink: 1 },
  actions: { gap: spacing.xs },
});
