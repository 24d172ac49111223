import {accountEndpoints} from './accounts/endpoints';
import {careerEndpoints} from './career/endpoints';
import {cityEndpoints} from './cities/endpoints';
import {contentEndpoints} from './content/endpoints';
import {contestEndpoints} from './contests/endpoints';
import type {Endpoints} from './core/endpoint';
import {drawEndpoints} from './draws/endpoints';
import {educationEndpoints} from './education/endpoints';
import {imageEndpoints} from './images/endpoints';
import {offerEndpoints} from './offers/endpoints';
import {passkeyEndpoints} from './passkeys/endpoints';
import {pollEndpoints} from './polls/endpoints';
import {profileEndpoints} from './profiles/endpoints';
import {pushEndpoints} from './push/endpoints';
import {redemptionEndpoints} from './redemptions/endpoints';
import {signInCodeEndpoints} from './signInCodes/endpoints';
import {staffEndpoints} from './staff/endpoints';
import {statisticsEndpoints} from './statistics/endpoints';
import {trendEndpoints} from './trends/endpoints';

export const endpoints: Endpoints = {
  ...accountEndpoints,
  ...careerEndpoints,
  ...cityEndpoints,
  ...contentEndpoints,
  ...contestEndpoints,
  ...drawEndpoints,
  ...educationEndpoints,
  ...imageEndpoints,
  ...offerEndpoints,
  ...passkeyEndpoints,
  ...pollEndpoints,
  ...profileEndpoints,
  ...pushEndpoints,
  ...redemptionEndpoints,
  ...signInCodeEndpoints,
  ...staffEndpoints,
  ...statisticsEndpoints,
  ...trendEndpoints,
};
