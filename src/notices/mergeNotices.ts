import { NOTICE_TYPES, type CheckName } from './checks';
import type { AnyNotice, NoticeCheck } from './types';

type NoticeReply = { notices: AnyNotice[]; checks: Partial<Record<CheckName, NoticeCheck>> };

/**
 * Keeps the `cached` notices of each type for which the server has no answer at all, so that an outage
 * never removes a warning. That check stays failed, with the time of the cached answer.
 */
export function mergeNotices<Reply extends NoticeReply>(cached: Reply | undefined, received: Reply): Reply {
  const notices: AnyNotice[] = [];
  const checks = { ...received.checks };
  for (const name of Object.keys(NOTICE_TYPES) as CheckName[]) {
    const source = cached && received.checks[name]?.checkedAt === null ? cached : received;
    notices.push(...source.notices.filter(({ type }) => type === NOTICE_TYPES[name]));
    if (source === cached)
      checks[name] = { status: 'failed', checkedAt: cached.checks[name]?.checkedAt ?? null };
  }
  return { ...received, notices, checks };
}
