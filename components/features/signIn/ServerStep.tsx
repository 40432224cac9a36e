import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { useSyncAction } from '@/hooks/useSyncAction';
import { useAppDispatch } from '@/store/hooks';
import { checkServer } from '@/store/slices/session/signIn';
import { parseServerUrl } from '@/utils/serverUrl';

import { SignInLayout } from './SignInLayout';

interface ServerStepProps {
  address: string;
  onChangeAddress: (address: string) => void;
  onBack: () => void;
  onConnected: (serverUrl: string) => void;
}

export function ServerStep({ address, onChangeAddress, onBack, onConnected }: ServerStepProps): ReactNode {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { allowsHttp } = useServices().syncTransport;
  const { runAction, isRunning, failureMessage, clearFailure } = useSyncAction();
  const [inputError, setInputError] = useState<string>();

  function changeAddress(text: string): void {
    onChangeAddress(text);
    setInputError(undefined);
    clearFailure();
  }

  function submitAddress(): void {
    const result = parseServerUrl(address, allowsHttp);
    if ('error' in result) return setInputError(t(`signIn.server.${result.error}`));
    runAction(async () => {
      await dispatch(checkServer(result.serverUrl));
      onConnected(result.serverUrl);
    });
  }

  return (
    <SignInLayout
      icon="server"
      title={t('signIn.server.title')}
      message={t('signIn.server.message')}
      serverUrl={null}
      onBack={onBack}
    >
      <TextField
        label={t('signIn.server.label')}
        placeholder="journal.example.com"
        value={address}
        error={inputError ?? failureMessage}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        inputMode="url"
        textContentType="URL"
        enterKeyHint="next"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={address === ''}
      />
      <Button label={t('signIn.server.submit')} isLoading={isRunning} onPress={submitAddress} />
    </SignInLayout>
  );
}
