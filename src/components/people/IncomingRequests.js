import { StyleSheet, View } from 'react-native';
import { useFriendRequests } from '../../hooks/people/usePeopleLists';
import { formatRequest } from '../../utils/people';
import { PagedList } from '../common/PagedList';
import { PersonCard } from './PersonCard';
import { RequestAnswers } from './RequestAnswers';

const EMPTY = {
    icon: 'mail-open-outline',
    title: 'No friend requests',
    message: 'When someone asks to be your friend, you can answer here.',
};

const renderItem = ({ item }) => (
    <PersonCard person={item.person} subtitle={formatRequest(item)}>
        <View style={styles.answers}>
            <RequestAnswers person={item.person} />
        </View>
    </PersonCard>
);

export function IncomingRequests({ emptyAction }) {
    return (
        <PagedList
            list={useFriendRequests('incoming')}
            skeleton="row"
            empty={{ ...EMPTY, action: emptyAction }}
            renderItem={renderItem}
        />
    );
}

const styles = StyleSheet.create({
    answers: { flex: 1 },
});
