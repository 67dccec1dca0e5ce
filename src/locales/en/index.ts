import capture from './capture.json';
import common from './common.json';
import errors from './errors.json';
import imports from './imports.json';
import item from './item.json';
import library from './library.json';
import people from './people.json';
import premium from './premium.json';
import settings from './settings.json';
import sharing from './sharing.json';
import signIn from './sign-in.json';
import sync from './sync.json';

export const en = {
  capture,
  common,
  errors,
  imports,
  item,
  library,
  people,
  premium,
  settings,
  sharing,
  signIn,
  sync,
};
