import type { QueryClient } from '@tanstack/react-query';
import { updateCachedItems } from './cacheUpdates';
import { apiClient } from './client';
import { removeCommentFromCache, type Comment } from './comments';
import type { Notification } from './notifications';
import { usePagedQuery, type PagedQuery } from './pagination';
import { NOTIFICATIONS_KEY } from './queryKeys';
import type { Schemas } from './types';

export type Report = Schemas['Report'];
export type ReasonCode = Schemas['ReasonCode'];
export type SubjectType = Schemas['SubjectType'];

const REPORTS_KEY = ['reports'];

export function useReports(): PagedQuery<Schemas['ReportPage']> {
  return usePagedQuery({ queryKey: REPORTS_KEY, path: '/me/reports' });
}

/** Safe to repeat: the server returns the pending report of the same subject. */
export async function sendReport(
  queryClient: QueryClient,
  request: Schemas['ReportRequest'],
): Promise<void> {
  await apiClient.post('/reports', request);
  queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
}

/** Also removes the notification that quotes the comment. */
export function removeReportedComment(
  queryClient: QueryClient,
  comment: Comment,
): void {
  const isAboutComment = (notification: Notification): boolean =>
    notification.spotId === comment.spotId &&
    notification.actorId === comment.authorId &&
    notification.commentText === comment.text;
  updateCachedItems<Notification>(
    queryClient,
    { queryKey: NOTIFICATIONS_KEY },
    notifications => notifications.filter(item => !isAboutComment(item)),
  );
  removeCommentFromCache(queryClient, comment);
}
