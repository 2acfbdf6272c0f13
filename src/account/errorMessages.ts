import { isAxiosError } from 'axios';
import { secondsToMilliseconds } from 'date-fns';
import { isValiError } from 'valibot';

import { formatCountdown } from '@/time/durations';

/** The `code` of the server's error reply, if there is one. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<{ code?: string } | null>(error) ? error.response?.data?.code : undefined;
}

/** The wait that a 429 reply asks for: "in 12 min", or "later" when it names none. */
export function formatRetryDelay(error: unknown): string {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
  return seconds > 0 ? formatCountdown(secondsToMilliseconds(seconds), 0) : 'later';
}

/** The user's message for invalid input or a failed request. `messagesByCode` covers the server's refusals. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (isValiError(error)) return error.message;
  if (isAxiosError(error) && !error.response) {
    return 'Couldn’t reach Seaward. Check your connection and try again.';
  }
  return (
    messagesByCode[getErrorCode(error) ?? ''] ?? 'Something went wrong on our side. Try again in a moment.'
  );
}
