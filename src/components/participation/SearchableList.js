import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePeopleOf } from '../../hooks/participation/usePeopleOf';
import { useDebounced } from '../../hooks/useDebounced';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';

const NO_MATCH = {
    icon: 'search-outline',
    title: 'Nobody by that name',
    message: 'Try part of their name or handle.',
};

/** One of `usePeopleOf`'s lists under a search field. Other props go to PagedList. */
export function SearchableList({ activityId, name, params, searchLabel, empty, ...rest }) {
    const [typed, setTyped] = useState('');
    const q = useDebounced(typed.trim());
    const list = usePeopleOf(activityId, name, { ...params, q });
    return (
        <>
            <SearchField
                label={searchLabel}
                value={typed}
                onChangeText={setTyped}
                style={styles.search}
            />
            <PagedList
                list={list}
                skeleton="row"
                empty={q || !empty ? NO_MATCH : empty}
                {...rest}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
