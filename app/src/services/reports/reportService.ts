import type { ApiClient } from '../../api/client';

export type ReportService = object;

/** Sends each report at once. The phone queues reports in its outbox instead. */
export function createDirectReportService(_api: ApiClient): ReportService {
    return {};
}
