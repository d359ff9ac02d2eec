import type { Category } from '../../api/types';
import { getRouteCategory } from '../../domain/categories';
import type { SavedItem } from '../../services/lists/listService';

export function getItemCategory({ record }: SavedItem): Category {
    return 'category' in record ? record.category : getRouteCategory(record.type);
}
