import appLock from './appLock.json';
import calendar from './calendar.json';
import categories from './categories.json';
import common from './common.json';
import day from './day.json';
import editor from './editor.json';
import memory from './memory.json';
import onboarding from './onboarding.json';
import places from './places.json';
import postcard from './postcard.json';
import premium from './premium.json';
import recentlyDeleted from './recentlyDeleted.json';
import reminders from './reminders.json';
import search from './search.json';
import settings from './settings.json';
import shuffle from './shuffle.json';
import songs from './songs.json';
import sync from './sync.json';
import transfer from './transfer.json';
import ui from './ui.json';
import wheel from './wheel.json';
import widgets from './widgets.json';
import worldEvents from './worldEvents.json';

export const en = {
  appLock,
  calendar,
  categories,
  common,
  day,
  editor,
  memory,
  onboarding,
  places,
  postcard,
  premium,
  recentlyDeleted,
  reminders,
  search,
  settings,
  shuffle,
  songs,
  sync,
  transfer,
  ui,
  wheel,
  widgets,
  worldEvents,
};
