// OWNER: events
import type { StartListening } from '../types';

export function registerWorldEventListeners(_startListening: StartListening): void {}
