import type { ReasonCode, SubjectType } from '../../api/reports';

export const SUBJECT_NOUNS: Record<SubjectType, string> = {
  spot: 'spot',
  comment: 'comment',
  user: 'account',
};

/** A spot, a comment or a profile, and the user behind it. */
export interface ReportSubject {
  type: SubjectType;
  id: string;
  userId: string;
  userHandle: string;
  isUserBlocked?: boolean;
}

export interface ReportDraft {
  reasonCode: ReasonCode | null;
  note: string;
}
