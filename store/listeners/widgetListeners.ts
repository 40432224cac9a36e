// OWNER: surfaces
import type { StartListening } from '../types';

export function registerWidgetListeners(_startListening: StartListening): void {}
