import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useServices } from '@/hooks/useServices';
import { useGetSyncBindingQuery } from '@/store/api/syncEndpoints';
import type { SyncBinding } from '@/types/sync';
import { formatServerUrl } from '@/utils/serverUrl';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ServerStep } from './ServerStep';
import type { CodeDelivery } from './sendCode';

type Step =
  { name: 'server' } | { name: 'email'; serverUrl: string } | { name: 'code'; delivery: CodeDelivery };

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function SignInSteps({ binding }: { binding: SyncBinding | null }): ReactNode {
  const navigation = useNavigation();
  const { defaultServerUrl } = useServices().syncTransport;
  const [address, setAddress] = useState(formatServerUrl(binding?.serverUrl ?? defaultServerUrl ?? ''));
  const [email, setEmail] = useState(binding?.email ?? '');
  const [step, setStep] = useState<Step>({ name: 'server' });
  const hasFinished = useRef(false);

  function showPreviousStep(): void {
    setStep(
      step.name === 'code' ? { name: 'email', serverUrl: step.delivery.serverUrl } : { name: 'server' },
    );
  }

  function finishSignIn(): void {
    hasFinished.current = true;
    navigation.goBack();
  }

  // Android's Back and iOS's edge swipe go back one step, like the header's button.
  usePreventRemove(step.name !== 'server', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !hasFinished.current) showPreviousStep();
    else navigation.dispatch(action);
  });

  if (step.name === 'server') {
    return (
      <ServerStep
        address={address}
        onChangeAddress={setAddress}
        onBack={navigation.goBack}
        onConnected={(serverUrl) => setStep({ name: 'email', serverUrl })}
      />
    );
  }
  if (step.name === 'email') {
    return (
      <EmailStep
        serverUrl={step.serverUrl}
        email={email}
        onChangeEmail={setEmail}
        onBack={showPreviousStep}
        onCodeSent={(delivery) => setStep({ name: 'code', delivery })}
      />
    );
  }
  return (
    <CodeStep
      delivery={step.delivery}
      onBack={showPreviousStep}
      onCodeSent={(delivery) => setStep({ name: 'code', delivery })}
      onFinished={finishSignIn}
    />
  );
}

/** The fields start with the account that the journal last synced with. */
export function SignInScreen(): ReactNode {
  const { data: binding, isLoading } = useGetSyncBindingQuery();
  return isLoading ? <Screen>{null}</Screen> : <SignInSteps binding={binding ?? null} />;
}
