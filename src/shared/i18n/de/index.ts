import {auth} from './auth';
import {career} from './career';
import {common} from './common';
import {contests} from './contests';
import {discover} from './discover';
import {education} from './education';
import {home} from './home';
import {offers} from './offers';
import {onboarding} from './onboarding';
import {polls} from './polls';
import {profile} from './profile';
import {push} from './push';
import {redemptions} from './redemptions';
import {todo} from './todo';
import {trends} from './trends';

export const germanMessages = {
  auth,
  career,
  common,
  contests,
  discover,
  education,
  home,
  offers,
  onboarding,
  polls,
  profile,
  push,
  redemptions,
  todo,
  trends,
};
