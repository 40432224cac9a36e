import { useEffect, useReducer, type CSSProperties, type ReactNode } from 'react';

import { DeveloperPanel } from '../DeveloperPanel';
import { loadSwitches } from '../switches';

/** The app runs in an iframe, so that its window, sheets and dimensions are those of a phone. */
export function PreviewFrame(): ReactNode {
  const [, rerender] = useReducer((count: number) => count + 1, 0);

  // A stand-in in the iframe can change a switch, as a purchase does.
  useEffect(() => {
    const refreshSwitches = (): void => void loadSwitches().then(rerender);
    window.addEventListener('storage', refreshSwitches);
    return () => window.removeEventListener('storage', refreshSwitches);
  }, []);

  return (
    <div style={styles.page}>
      <iframe title="Volvelle" src={location.pathname} style={styles.phone} />
      <div style={styles.panel}>
        <DeveloperPanel onChange={() => window.frames[0]?.location.reload()} />
      </div>
    </div>
  );
}

const frameHeight = 'min(844px, 100vh - 48px)';

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    gap: 32,
    alignItems: 'center',
    justifyContent: 'center',
    background: '#3B332C',
  },
  phone: {
    width: 390,
    height: frameHeight,
    border: '8px solid #15110D',
    borderRadius: 48,
    background: '#15110D',
  },
  panel: { display: 'flex', width: 300, height: frameHeight, borderRadius: 24, overflow: 'hidden' },
} satisfies Record<string, CSSProperties>;
