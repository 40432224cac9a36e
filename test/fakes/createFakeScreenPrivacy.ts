export function createFakeScreenPrivacy() {
  return { setHiddenInAppSwitcher: jest.fn(async (_isHidden: boolean) => {}) };
}
