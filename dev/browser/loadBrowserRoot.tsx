import type { ComponentType, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ApplicationRoot } from '@/app/ApplicationRoot';
import type { Services } from '@/services/types';

import { loadDevelopmentServices } from '../loadDevelopmentServices';
import { getSwitch, loadSwitches, parseSwitches, setSwitches } from '../switches';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';
import { PreviewFrame } from './PreviewFrame';

const MIN_FRAMED_WIDTH = 760;
const MIN_NOTCHED_HEIGHT = 780;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

function loadServices(): Promise<Services> {
  return loadDevelopmentServices(createBrowserServices);
}

/** The app, with the safe-area insets of a phone of the window's size. */
function PreviewApplication(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <SafeAreaInsetsContext value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}>
      <ApplicationRoot loadServices={loadServices} />
    </SafeAreaInsetsContext>
  );
}

export async function loadBrowserRoot(): Promise<ComponentType> {
  await loadSwitches();
  await setSwitches(parseSwitches(new URLSearchParams(location.search)));
  history.replaceState(null, '', location.pathname);
  // Browser tests and the console change switches without a reload.
  Object.assign(window, { setSwitches });

  // A multiline input grows with its text on a phone, and a textarea does not.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

  const isWideWindow = window.parent === window && window.innerWidth >= MIN_FRAMED_WIDTH;
  if (isWideWindow) return PreviewFrame;

  const fontScale = Number(getSwitch('fontScale'));
  if (fontScale > 1) emulateFontScale(fontScale);
  return PreviewApplication;
}
