import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';

/** Returns a function that opens a URL in another app, and tells the user if no app can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation('memory');
  const { links } = useServices();
  return (url) => void links.openUrl(url).catch(() => showToast({ message: t('linkFailed'), tone: 'error' }));
}
