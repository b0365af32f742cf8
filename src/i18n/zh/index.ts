import { backup } from './backup';
import { film } from './film';
import { frames } from './frames';
import { gear } from './gear';
import { meter } from './meter';
import { rangefinder } from './rangefinder';
import { reminders } from './reminders';
import { scan } from './scan';
import { settings } from './settings';
import { shared } from './shared';
import { split } from './split';
import { spreadsheet } from './spreadsheet';
import { stats } from './stats';
import { tools } from './tools';

export const zh = {
  ...shared,
  backup,
  film,
  frames,
  gear,
  meter,
  rangefinder,
  reminders,
  scan,
  settings,
  split,
  spreadsheet,
  stats,
  tools,
};
