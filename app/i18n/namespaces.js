import * as captureText from './capture/index.js';
import * as caseText from './case/index.js';
import * as commonText from './common/index.js';
import * as consoleText from './console/index.js';
import * as documentsText from './documents/index.js';
import * as familyText from './family/index.js';
import * as fieldsText from './fields/index.js';
import * as formText from './form/index.js';
import * as guideText from './guide/index.js';
import * as homeText from './home/index.js';
import * as itineraryText from './itinerary/index.js';
import * as lettersText from './letters/index.js';
import * as messagesText from './messages/index.js';
import * as planText from './plan/index.js';
import * as remindersText from './reminders/index.js';
import * as reviewText from './review/index.js';
import * as screenerText from './screener/index.js';
import * as sendText from './send/index.js';
import * as settingsText from './settings/index.js';
import * as signInText from './sign-in/index.js';
import * as syncText from './sync/index.js';

/** Translations by namespace, then by language. A namespace has the name of its directory. */
export const NAMESPACES = {
  capture: captureText,
  case: caseText,
  common: commonText,
  console: consoleText,
  documents: documentsText,
  family: familyText,
  fields: fieldsText,
  form: formText,
  guide: guideText,
  home: homeText,
  itinerary: itineraryText,
  letters: lettersText,
  messages: messagesText,
  plan: planText,
  reminders: remindersText,
  review: reviewText,
  screener: screenerText,
  send: sendText,
  settings: settingsText,
  'sign-in': signInText,
  sync: syncText,
};
