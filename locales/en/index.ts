import collections from './collections.json';
import common from './common.json';
import compose from './compose.json';
import diary from './diary.json';
import discussion from './discussion.json';
import insights from './insights.json';
import messages from './messages.json';
import network from './network.json';
import post from './post.json';
import readLater from './readLater.json';
import session from './session.json';
import settings from './settings.json';
import sync from './sync.json';
import timeline from './timeline.json';
import transfer from './transfer.json';

export const en = {
  collections,
  common,
  compose,
  diary,
  discussion,
  insights,
  messages,
  network,
  post,
  readLater,
  session,
  settings,
  sync,
  timeline,
  transfer,
  failures: {
    ...collections.failures,
    ...common.failures,
    ...compose.failures,
    ...diary.failures,
    ...insights.failures,
    ...messages.failures,
    ...network.failures,
    ...readLater.failures,
    ...session.failures,
    ...sync.failures,
    ...transfer.failures,
  },
};
