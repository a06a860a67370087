import { formatQuantity } from '../utils/format';
import { ApiError } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const OUTDATED_APP_MESSAGE =
  "That didn't work. Check for an update to the app and try again.";

const MESSAGES_BY_CODE: Record<string, string> = {
  network: "Can't reach Hereabouts. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  service_unavailable: 'Hereabouts is having trouble. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Please try again.',
  unexpected_response: 'Hereabouts is having trouble. Try again in a moment.',
  account_suspended:
    'This account is suspended for breaking the community rules. If you think we got it wrong, tell us.',
  bad_request: OUTDATED_APP_MESSAGE,
  cannot_block_self: "You can't block yourself.",
  cannot_follow_self: "You can't follow yourself.",
  cannot_report_self: "You can't report yourself.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: "That code isn't right. Check your latest e-mail.",
  comment_not_found: 'This comment has been removed.',
  cursor_invalid: 'This list has changed. Pull down to refresh it.',
  email_required: 'Your account has no e-mail address to send this to.',
  email_refused: "We can't send mail to that address.",
  forbidden: "You can't change something that isn't yours.",
  handle_mismatch: "That isn't your current handle.",
  handle_locked: 'You can change your handle once every 30 days.',
  handle_taken: 'That handle is taken.',
  idempotency_key_reused: 'An earlier version of this was already sent.',
  invalid_request: "We couldn't accept that. Check it and try again.",
  json_invalid: OUTDATED_APP_MESSAGE,
  media_already_attached: 'That photo or video has already been used.',
  media_not_found: 'That upload has expired. Please try again.',
  media_resolution_too_high: "That photo or video's resolution is too high.",
  media_too_large: 'That photo or video is over the 25 MB limit.',
  media_unreadable: "That photo or video couldn't be read. Take it again.",
  method_not_allowed: OUTDATED_APP_MESSAGE,
  not_found: OUTDATED_APP_MESSAGE,
  not_spot_owner: 'You can only delete your own spots.',
  profile_exists: 'This account already has a profile.',
  profile_required: 'Set up your profile first.',
  provider_not_configured:
    "That way of signing in isn't available. Use your e-mail address.",
  request_too_large:
    "That's too much to send at once. Shorten it and try again.",
  social_token_invalid:
    "We couldn't confirm that sign-in. Try again, or use your e-mail address.",
  spot_removed: 'This spot has been removed.',
  spot_not_found: 'This spot has been removed.',
  unauthorized: 'You were signed out. Sign in again to continue.',
  user_not_found: "This account isn't available.",
  video_frame_rate_too_high: "That video's frame rate is too high.",
  video_too_long: 'That video is longer than 15 seconds.',
};

const RATE_LIMIT_MESSAGES: Record<string, string> = {
  codes_per_address: 'Too many codes were sent to this address.',
  codes_per_ip: 'Too many codes were requested from this network.',
  wrong_codes: 'Too many wrong codes.',
  requests: "You're going a little too fast.",
  uploads: "You've reached the upload limit for now.",
  spots: "You've reached the posting limit for now.",
  comments: "You're commenting too fast.",
  follows: "You've followed a lot of people today.",
  reports: "You've sent a lot of reports today.",
  exports: 'You can download your data once a day.',
};

function describeRateLimit({ fields, retryAfterSec }: ApiError): string {
  const cause = RATE_LIMIT_MESSAGES[fields.limit ?? ''] ?? 'Too many requests.';
  const minutes = Math.ceil((retryAfterSec ?? 60) / 60);
  const delay =
    minutes < 90
      ? formatQuantity(minutes, 'minute')
      : formatQuantity(Math.ceil(minutes / 60), 'hour');
  return `${cause} Try again in ${delay}.`;
}

/** Returns the sentence that users see for any error. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  return error.status === 429
    ? describeRateLimit(error)
    : (MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE);
}
