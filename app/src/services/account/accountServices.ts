import type { Database } from '../../storage/database';
import type { CoreServices } from '../coreServices';
import { createDirectReportService, type ReportService } from '../reports/reportService';

export type AccountAdapters = object;

export interface AccountServices {
    reports: ReportService;
}

export function createAccountServices(
    dependencies: CoreServices & AccountAdapters & { database: Database },
): AccountServices {
    return { reports: createDirectReportService(dependencies.api) };
}
