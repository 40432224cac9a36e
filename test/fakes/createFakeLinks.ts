import { createEmitter } from './createEmitter';

export function createFakeLinks() {
  return {
    ...createEmitter<string>(),
    getInitialUrl: jest.fn(async () => null),
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
  };
}
