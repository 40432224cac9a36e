import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/slices/session/sessionSlice';

import { SignedInView } from './SignedInView';
import { SignedOutView } from './SignedOutView';

export function CloudSyncScreen(): ReactNode {
  const account = useAppSelector(selectAccount);
  return account ? <SignedInView account={account} /> : <SignedOutView />;
}
