import type { Session } from '@/types/sync';

export interface TokenStore {
  getSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}
