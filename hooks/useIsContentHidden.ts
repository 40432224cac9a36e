import { createContext, use } from 'react';

export const ContentHiddenContext = createContext(false);

/** True while the app lock covers the app. Native modals draw above that cover, so they hide themselves. */
export function useIsContentHidden(): boolean {
  return use(ContentHiddenContext);
}
