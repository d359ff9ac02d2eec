import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services';
import {
    type ItemKey,
    MAX_LIST_NAME_LENGTH,
    type SavedList,
} from '../../services/lists/listService';
import { NameForm } from '../ui/NameForm';

interface ListNameFormProps {
    /** The list to rename. Without it the form creates one. */
    list?: SavedList;
    /** Goes into the new list. */
    firstItem?: ItemKey;
    suggestedName?: string;
    onClose: () => void;
}

export function ListNameForm({
    list,
    firstItem,
    suggestedName,
    onClose,
}: ListNameFormProps): ReactElement {
    const { savedLists, createUuid } = useServices();
    const { t } = useTranslation('lists');
    const [newId] = useState(createUuid);

    async function createList(name: string): Promise<void> {
        await savedLists.createList(newId, name);
        if (firstItem) {
            await savedLists.addItem(newId, firstItem);
        }
    }

    return (
        <NameForm
            label={t('nameLabel')}
            initialName={list?.name ?? suggestedName}
            maxLength={MAX_LIST_NAME_LENGTH}
            requiredMessage={t('nameRequired')}
            submitLabel={list ? undefined : t(firstItem ? 'createAndSave' : 'create')}
            onSubmit={list ? (name) => savedLists.renameList(list.id, name) : createList}
            onClose={onClose}
        />
    );
}
