import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BrandGradient } from '../../components/common/BrandGradient';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { UnderlinedTabs } from '../../components/common/UnderlinedTabs';
import { FriendList } from '../../components/people/FriendList';
import { IncomingRequests } from '../../components/people/IncomingRequests';
import { SearchResults } from '../../components/people/SearchResults';
import { SentRequests } from '../../components/people/SentRequests';
import { SuggestedPeople } from '../../components/people/SuggestedPeople';
import { spacing } from '../../constants/theme';
import { useIncomingRequestCount } from '../../hooks/people/usePeopleLists';

export function PeopleScreen({ navigation, route }) {
    const [typed, setTyped] = useState('');
    const text = typed.trim();
    const requestCount = useIncomingRequestCount();
    const tabs = [
        { value: 'suggested', label: 'Suggested', List: SuggestedPeople },
        { value: 'requests', label: 'Requests', List: IncomingRequests, count: requestCount },
        { value: 'sent', label: 'Sent', List: SentRequests },
        { value: 'friends', label: 'Friends', List: FriendList },
    ];
    const { value, List } = tabs.find((tab) => tab.value === route.params?.tab) ?? tabs[0];
    const openTab = (tab) => navigation.setParams({ tab });

    return (
        <Screen
            title="People"
            header={
                <>
                    <BrandGradient style={styles.search}>
                        <SearchField
                            label="Search by name or handle"
                            value={typed}
                            onChangeText={setTyped}
                        />
                    </BrandGradient>
                    {!text && <UnderlinedTabs tabs={tabs} value={value} onChange={openTab} />}
                </>
            }
        >
            {text ? (
                <SearchResults text={text} />
            ) : (
                <List emptyAction={{ label: 'Find people', onPress: () => openTab('suggested') }} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
