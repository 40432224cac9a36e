// OWNER: trust
import type { StartListening } from '../types';

export function registerAppLockListeners(_startListening: StartListening): void {}
