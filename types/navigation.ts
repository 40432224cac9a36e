import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate, MonthDay } from './dates';
import type { PremiumFeature } from './premium';

export type TabParamList = {
  Wheel: undefined;
  Shuffle: undefined;
  Map: undefined;
  Playlist: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Day: { monthDay: MonthDay };
  Today: undefined;
  MemoryDetail: { memoryId: string };
  /** `memoryId` edits a memory, `draftId` resumes a draft, and `date` presets a new memory's date. */
  Editor: { memoryId?: string; draftId?: string; date?: LocalDate } | undefined;
  Search: undefined;
  /** `date` is the date that already has its free memory. */
  Paywall: { feature?: PremiumFeature; date?: LocalDate } | undefined;
  Widgets: undefined;
  Categories: undefined;
  WorldEventSettings: undefined;
  MutedMemories: undefined;
  RecentlyDeleted: undefined;
  CloudSync: undefined;
  SignIn: undefined;
  Export: undefined;
  Import: undefined;
  About: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
