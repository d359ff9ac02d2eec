import { type ApiClient, readData } from '../../api/client';
import type { PlaceReference, ReportDraft } from '../../domain/submissions';

export interface ReportSubmission {
    /** Stays the same when the user sends the form again after a failure. */
    id: string;
    report: ReportDraft;
    place: PlaceReference | null;
}

export interface ReportService {
    /** Rejects when the report is neither sent nor stored for later. */
    submit(submission: ReportSubmission): Promise<'sent' | 'queued'>;
}

/** Sends each report at once. The phone queues reports in its outbox instead. */
export function createDirectReportService(api: ApiClient): ReportService {
    return {
        submit: async ({ id, report }) => {
            await readData(api.POST('/reports', { body: { ...report, id } }));
            return 'sent';
        },
    };
}
