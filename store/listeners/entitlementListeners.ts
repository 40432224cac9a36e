// OWNER: premium
import type { StartListening } from '../types';

export function registerEntitlementListeners(_startListening: StartListening): void {}
