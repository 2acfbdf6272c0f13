import type { Schemas } from '@/api/types';

export type BeachNotices = Schemas['BeachNotices'];
export type AlertNotice = Schemas['AlertNotice'];
export type RiskNotice = Schemas['RiskNotice'];
export type UvNotice = Schemas['UvNotice'];
export type NoticeCheck = Schemas['NoticeCheck'];
export type RiskLevel = Schemas['RiskLevel'];

/** The text-free forms in beach summaries. The full notices are assignable to them. */
export type AlertSummary = Schemas['AlertSummary'];
export type RiskSummary = Schemas['RiskSummary'];

export type AnyNotice = AlertSummary | RiskSummary | UvNotice;

/** A reply in full or summary form. */
export type NoticeSet = { notices: AnyNotice[]; checks: Schemas['WarningChecks'] };
