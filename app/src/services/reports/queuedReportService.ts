import { ApiError } from '../../api/errors';
import type { Outbox } from '../outbox/outbox';
import type { ReportService } from './reportService';

// After this the report counts as queued, so that a weak signal does not hold the user up.
const CONFIRMATION_TIMEOUT_MS = 4_000;

export function createQueuedReportService(outbox: Outbox): ReportService {
    return {
        submit: async ({ report, place }) => {
            const id = await outbox.enqueue({ kind: 'report', report, place });
            await new Promise<void>((resolve) => {
                const timer = setTimeout(resolve, CONFIRMATION_TIMEOUT_MS);
                void outbox.flush().then(() => {
                    clearTimeout(timer);
                    resolve();
                });
            });
            const item = outbox.items.getValue().find((candidate) => candidate.id === id);
            if (item?.errorCode) {
                // The form is still open, and keeps the text.
                await outbox.discard(id);
                throw new ApiError(400, item.errorCode, 'The server refused the report');
            }
            return item ? 'queued' : 'sent';
        },
    };
}
