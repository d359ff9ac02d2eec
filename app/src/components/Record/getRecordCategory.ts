import type { Category } from '../../api/types';
import { getRouteCategory } from '../../domain/categories';
import type { RecordSummary } from './RecordRow';

export function getRecordCategory(record: RecordSummary): Category {
    return 'category' in record ? record.category : getRouteCategory(record.type);
}
