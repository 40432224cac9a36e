import { applicationStarted } from '../actions';
import type { StartListening } from '../types';

export function registerTransferListeners(startListening: StartListening): void {
  // An export outlives its share sheet, because the receiving app can read it later, but not the launch.
  startListening({
    actionCreator: applicationStarted,
    effect: (_action, { extra }) => extra.transferFiles.deleteExportFiles(),
  });
}
