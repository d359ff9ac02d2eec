import type { Schemas } from '../api/types';

export const MAX_REVIEW_LENGTH = 2000;
export const MAX_REPORT_LENGTH = 1000;
export const MAX_PHOTOS_AT_ONCE = 5;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export type ReportDraft = Omit<Schemas['ReportInput'], 'id'>;

export interface PlaceReference {
    id: string;
    name: string;
}

/** Something that the user wrote or chose, on its way to the server. */
export type Submission =
    | { kind: 'review'; place: PlaceReference; stars: number; text: string }
    | { kind: 'photo'; place: PlaceReference }
    | { kind: 'report'; place: PlaceReference | null; report: ReportDraft };

export interface OutboxItem {
    /** The server stores an id once, however often it is sent. */
    id: string;
    /** Null for a guest's report. */
    ownerUid: string | null;
    submission: Submission;
    /** Why the server refused it. Null while it waits. */
    errorCode: string | null;
}

export type OutboxItemOf<Kind> = OutboxItem & { submission: { kind: Kind } };

export function selectPlaceItems<Kind extends Submission['kind']>(
    items: readonly OutboxItem[],
    kind: Kind,
    placeId: string,
): OutboxItemOf<Kind>[] {
    return items.filter(
        (item): item is OutboxItemOf<Kind> =>
            item.submission.kind === kind && item.submission.place?.id === placeId,
    );
}
