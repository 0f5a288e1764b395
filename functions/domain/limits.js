import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./durations.js";

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const MAX_COURT_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REPORT_COMMENT_LENGTH = 200;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_PHOTO_BYTES = 100 * 1024;

export const MIN_HOOP_COUNT = 1;
export const MAX_HOOP_COUNT = 8;
export const MAX_CAPACITY = 20;
export const MAX_WAITLIST_LENGTH = 50;
export const MAX_GUEST_COUNT = 10;
export const MAX_RESPECTS_PER_GAME = 3;
export const MAX_FOLLOWING_COUNT = 1000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;

/** Each rate limit is a list of sliding windows, all of which must have room. */
export const CODES_PER_EMAIL_LIMIT = [
  { maxCount: 1, windowMs: SIGN_IN_CODE_INTERVAL_MS },
  { maxCount: 5, windowMs: HOUR_MS },
];
export const CODES_PER_IP_LIMIT = [{ maxCount: 100, windowMs: HOUR_MS }];
export const DAILY_CREATION_LIMIT = [{ maxCount: 20, windowMs: DAY_MS }];
