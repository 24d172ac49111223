import {
  AUSTRIA_BOUNDS,
  CONTENT_COLLECTION_NAMES,
  type CallableInput,
  type CallableName,
} from '@zuckerl/contracts';
import {
  buildBranch,
  buildCareerTip,
  buildCity,
  buildContest,
  buildJob,
  buildOffer,
  buildPartner,
  buildPoll,
  buildProgramme,
  buildTrendItem,
} from '../../support/builders';
import {
  buildContestTarget,
  buildOfferTarget,
  PUSH_TEXT,
} from '../push/pushFixture';
import type {RequestTargets} from './seedRequestTargets';

type RequestTable = {[Name in CallableName]: CallableInput<Name>[]};

const cityId = 'graz';
const offerId = 'offer';
/** Requests the first page, and gives a test that replaces fields the key. */
const cursor = undefined;
const OFFER_PUSH = {...buildOfferTarget({id: offerId}), ...PUSH_TEXT};

const SAVE_REQUESTS: RequestTable['saveContent'] = [
  {
    collectionName: 'offers',
    record: buildOffer({onlineUrl: 'https://shop.invalid', onlineCode: 'CODE'}),
  },
  {
    collectionName: 'contests',
    record: buildContest({
      scope: 'city',
      cityId,
      minAge: 15,
      maxAge: 25,
      question: 'Why?',
    }),
  },
  {collectionName: 'polls', record: buildPoll()},
  {collectionName: 'trendItems', record: buildTrendItem()},
  {collectionName: 'careerTips', record: buildCareerTip()},
  {collectionName: 'jobs', record: buildJob()},
  {collectionName: 'programmes', record: buildProgramme()},
  {
    collectionName: 'partners',
    record: buildPartner({id: undefined, revision: 0}),
  },
  {collectionName: 'cities', record: buildCity()},
];

/** Requests that each succeed once. Together they cause every Firestore query of the callables. */
export function buildValidRequests(targets: RequestTargets): RequestTable {
  return {
    deleteAccount: [{}],
    drawWinners: [{contestId: 'closed', winnerCount: 1}],
    enterContest: [{contestId: 'open', answer: 'Because', consent: true}],
    exportAccountData: [{}],
    finishPasskeyRegistration: [targets.passkeyRegistration],
    finishPasskeySignIn: [targets.passkeySignIn],
    getCareerTip: [{careerTipId: 'tip'}],
    getContentRecord: [{collectionName: 'jobs', recordId: 'job'}],
    getContest: [{contestId: 'open'}],
    getDraw: [{contestId: 'drawn'}],
    getJob: [{jobId: 'job'}],
    getOffer: [{offerId}],
    getPollResults: [{pollId: 'closed'}],
    getPollStatistics: [{pollId: 'open'}],
    getProfile: [{}],
    getProgramme: [{programmeId: 'programme'}],
    getPushAudience: [
      buildOfferTarget({id: 'nationwide'}),
      buildContestTarget({id: 'open'}),
    ],
    getPushCampaign: [{campaignId: 'campaign'}],
    getRedemption: [{redemptionId: targets.redemptionCode}],
    getSignInMethods: [{}],
    getStaffIdentity: [{}],
    getStatistics: [{}],
    importContent: [
      {
        kind: 'branches',
        offerId,
        rows: [{rowNumber: 1, record: buildBranch()}],
      },
      {kind: 'programmes', rows: [{rowNumber: 1, record: buildProgramme()}]},
    ],
    inviteStaff: [
      {
        email: 'invitee@example.com',
        role: 'partner',
        partnerId: 'partner',
        language: 'en',
      },
    ],
    listCareerTips: [{cursor}],
    listCities: [{cursor}],
    listContentRecords: [
      ...CONTENT_COLLECTION_NAMES.map(collectionName => ({collectionName})),
      {
        collectionName: 'offers',
        query: 'forno',
        contentState: 'live',
        recordIds: [offerId, 'nationwide'],
        filters: [{field: 'category', value: 'food'}],
        sortField: 'title',
        sortDirection: 'desc',
        cursor,
      },
    ],
    listContestEntries: [{cursor}],
    listContests: [{cityId, cursor}],
    listEntrants: [{contestId: 'drawn', cursor, pageSize: 2}],
    listJobs: [
      {cursor},
      {type: 'holiday'},
      {region: 'Tirol'},
      {type: 'holiday', region: 'Tirol'},
    ],
    listOffers: [
      {
        cityId,
        query: 'forno',
        category: 'food',
        kind: 'in_store',
        offerIds: [offerId],
        sortOrder: 'newest',
        cursor,
      },
      {cityId, bounds: AUSTRIA_BOUNDS, userCoordinates: {lat: 47, lng: 15}},
    ],
    listPasskeys: [{}],
    listPolls: [{cursor}],
    listProgrammes: [{level: 'university', query: 'informatik', cursor}],
    listPushCampaigns: [{cursor}],
    listRedemptions: [{cursor}],
    listStaff: [{cursor}],
    listTodaysScans: [{cursor}],
    listTrendItems: [{cursor}, {topics: ['music']}],
    notifyWinners: [{contestId: 'drawn'}],
    redeem: [{offerId, requestId: 'request'}],
    redrawWinner: [
      {contestId: 'drawn', userId: targets.winnerId, reason: 'no_reply'},
    ],
    removePasskey: [{passkeyId: 'removed'}],
    requestSignInCode: [
      {email: 'new@example.com', language: 'en'},
      {phone: '0664 1234567'},
    ],
    resumePushCampaign: [{campaignId: 'campaign'}],
    saveContent: SAVE_REQUESTS,
    saveProfile: [
      {
        cityId,
        birthYear: 2005,
        topics: ['music'],
        pushCityOffers: true,
        pushContests: true,
        pushToken: 'user-token',
        pushPlatform: 'android',
        language: 'en',
      },
    ],
    scanRedemption: [{code: targets.redemptionCode, requestId: 'request'}],
    sendPush: [{...OFFER_PUSH, requestId: undefined}],
    sendTestPush: [OFFER_PUSH],
    setEntriesExcluded: [
      {contestId: 'closed', userIds: [targets.winnerId], isExcluded: false},
    ],
    setUserRole: [
      {userId: targets.otherEditorId, role: 'partner', partnerId: 'partner'},
    ],
    startPasskeyRegistration: [{}],
    startPasskeySignIn: [{}],
    unregisterPushToken: [{pushToken: 'user-token'}],
    uploadImage: [{contentType: 'image/jpeg', base64Data: '/9j/4AAQ'}],
    verifySignInCode: [targets.codeSignIn],
    vote: [{pollId: 'open', optionId: 'tram'}],
  };
}
