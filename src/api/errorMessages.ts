import { formatQuantity } from '../utils/format';
import { ApiError } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network: "Can't reach Hereabouts. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  service_unavailable: 'Hereabouts is having trouble. Try again in a moment.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: "That code isn't right. Check your latest e-mail.",
  email_refused: "We can't send mail to that address.",
  handle_locked: 'You can change your handle once every 30 days.',
  handle_taken: 'That handle is taken.',
  spot_not_found: 'This spot has been removed.',
  user_not_found: "This account isn't available.",
};

const RATE_LIMIT_MESSAGES: Record<string, string> = {
  codes_per_address: 'Too many codes were sent to this address.',
  codes_per_ip: 'Too many codes were requested from this network.',
  wrong_codes: 'Too many wrong codes.',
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
