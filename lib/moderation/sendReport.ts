import { type Report, reportPath } from '@/domain/moderation/report';
import type { ReportTarget } from '@/domain/moderation/target';
import { tidyText } from '@/domain/text/graphemes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { SERVER_TIME } from '@/lib/firebase/documents';
import type { AppThunk } from '@/lib/store/store';

/** Reporting the same thing again replaces the person's earlier reason and note. */
export const sendReport =
  (target: ReportTarget, { reason, note }: Pick<Report, 'reason' | 'note'>): AppThunk<Promise<void>> =>
  (_dispatch, getState, { documents }) => {
    const reporterId = selectViewerId(getState());
    return documents.merge(reportPath(reporterId, target), {
      reporterId,
      targetType: target.targetType,
      targetId: target.targetId,
      reason,
      note: tidyText(note),
      createdAt: SERVER_TIME,
    });
  };
