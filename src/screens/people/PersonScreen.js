import { useState } from 'react';
import { ActivityCard } from '../../components/activities/ActivityCard';
import { PagedList } from '../../components/common/PagedList';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { PersonMenu } from '../../components/people/PersonMenu';
import { PersonSummary } from '../../components/people/PersonSummary';
import { useHostedActivities, useProfile } from '../../hooks/people/useProfile';
import { hasShowableData } from '../../utils/queries';

const NOTHING_HOSTED = {
    icon: 'calendar-outline',
    title: 'Nothing coming up',
    message: 'Upcoming activities that you can see will show here.',
};

const renderActivity = ({ item }) => <ActivityCard activity={item} />;

export function PersonScreen({ route }) {
    const { userId } = route.params;
    const profile = useProfile(userId);
    const hosted = useHostedActivities(userId);
    const [menuOpen, setMenuOpen] = useState(false);

    if (!hasShowableData(profile)) {
        return (
            <Screen title="Profile">
                <QueryView query={profile} goneTitle="This profile is not available" />
            </Screen>
        );
    }

    const refetch = (options) => Promise.all([profile.refetch(options), hosted.refetch(options)]);
    const menuButton = profile.data.friendStatus !== 'self' && {
        icon: 'ellipsis-horizontal',
        label: 'More actions',
        onPress: () => setMenuOpen(true),
    };
    return (
        <Screen title="Profile" actions={[menuButton]}>
            <PagedList
                list={{ ...hosted, refetch }}
                header={<PersonSummary profile={profile.data} />}
                empty={NOTHING_HOSTED}
                renderItem={renderActivity}
            />
            <PersonMenu
                profile={profile.data}
                visible={menuOpen}
                onClose={() => setMenuOpen(false)}
            />
        </Screen>
    );
}
