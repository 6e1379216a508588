import { useState } from 'react';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { UnderlinedTabs } from '../../components/common/UnderlinedTabs';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { MyPlans } from '../../components/feed/MyPlans';
import { NearbyActivities } from '../../components/feed/NearbyActivities';
import { usePlans } from '../../hooks/feed/usePlans';

export function FeedScreen({ navigation }) {
    const [tab, setTab] = useState('nearby');
    // Loading plans here also makes them readable offline before their tab was ever opened.
    const plans = usePlans('upcoming');
    const invitations = plans.items.filter(
        (plan) => plan.myStatus === 'invited' && plan.status === 'scheduled',
    );
    const tabs = [
        { value: 'nearby', label: 'Nearby' },
        { value: 'plans', label: 'My plans', count: invitations.length },
    ];
    const create = () => navigation.navigate('CreateActivity');

    return (
        <Screen
            header={
                <>
                    <FeedHeader />
                    <UnderlinedTabs tabs={tabs} value={tab} onChange={setTab} />
                </>
            }
        >
            {tab === 'nearby' ? (
                <NearbyActivities onCreate={create} />
            ) : (
                <MyPlans onBrowse={() => setTab('nearby')} />
            )}
            <FloatingButton label="Create activity" onPress={create} />
        </Screen>
    );
}
