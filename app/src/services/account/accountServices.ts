import type { Database } from '../../storage/database';
import type { CoreServices } from '../coreServices';
import { createListService, type ListService } from '../lists/listService';
import { createOutbox, type Outbox } from '../outbox/outbox';
import { createQueuedReportService } from '../reports/queuedReportService';
import type { ReportService } from '../reports/reportService';
import type { AccountAdapters } from './adapters';
import { createSession, type Session } from './session';

export type { AccountAdapters };

export interface AccountServices {
    session: Session;
    outbox: Outbox;
    savedLists: ListService;
    reports: ReportService;
}

export function createAccountServices(
    dependencies: CoreServices & AccountAdapters & { database: Database },
): AccountServices {
    const session = createSession(dependencies);
    const outbox = createOutbox({ ...dependencies, session });
    return {
        session,
        outbox,
        savedLists: createListService({ ...dependencies, session }),
        reports: createQueuedReportService(outbox),
    };
}
