import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable, useServices } from '../../providers/services';
import { containsItem, type ItemKey } from '../../services/lists/listService';
import { useRequireAccount } from '../Account/useRequireAccount';
import { IconButton } from '../ui/IconButton';
import { SaveDialog } from './SaveDialog';

export function SaveButton(item: ItemKey): ReactElement {
    const { t } = useTranslation('lists');
    const requireAccount = useRequireAccount();
    const lists = useObservable(useServices().savedLists.lists);
    const [isOpen, setIsOpen] = useState(false);
    // The dialog steps aside when an expired session opens Sign-in over this screen.
    const isFocused = useIsFocused();
    const isSaved = lists.some((list) => containsItem(list, item));
    return (
        <>
            <IconButton
                icon={isSaved ? 'bookmark' : 'bookmark-outline'}
                label={t(isSaved ? 'savedChange' : 'saveToList')}
                variant="filled"
                isActive={isSaved}
                onPress={() => requireAccount('lists', () => setIsOpen(true))}
            />
            {isOpen && isFocused && <SaveDialog item={item} onClose={() => setIsOpen(false)} />}
        </>
    );
}
