/** Input limits that the app, the back office and the server all enforce. */
export const LIMITS = {
  idLength: 128,
  cursorLength: 500,
  searchQueryLength: 100,
  contestAnswerLength: 500,
  titleLength: 200,
  longTextLength: 20_000,
  urlLength: 2_000,
  emailLength: 254,
  minPasswordLength: 8,
  branchCount: 2_000,
  cityIdCount: 500,
  savedOfferCount: 200,
  minPollOptionCount: 2,
  maxPollOptionCount: 10,
  winnerCount: 100,
  pushTitleLength: 65,
  pushMessageLength: 240,
  imageByteCount: 300 * 1024,
  importByteCount: 5 * 1024 * 1024,
  importRowCount: 10_000,
} as const;

export const PAGE_SIZE = 30;
export const REQUEST_TIMEOUT_MS = 15_000;
export const FUNCTIONS_REGION = 'europe-west3';
