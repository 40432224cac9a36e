// OWNER: surfaces
import type { StartListening } from '../types';

export function registerCalendarListeners(_startListening: StartListening): void {}
