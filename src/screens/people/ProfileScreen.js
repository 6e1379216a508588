import { useDeferredValue } from 'react';
import { Card } from '../../components/common/Card';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { SectionCard } from '../../components/common/SectionCard';
import { AppearanceRow } from '../../components/people/AppearanceRow';
import { EditProfileButton } from '../../components/people/EditProfileButton';
import { ProfileCard } from '../../components/people/ProfileCard';
import { SignOutRow } from '../../components/people/SignOutRow';
import { DownloadDataRow } from '../../components/safety/DownloadDataRow';
import { PublicPageRows } from '../../components/safety/PublicPageRows';
import { useIncomingRequestCount } from '../../hooks/people/usePeopleLists';
import { useProfile, useRecord } from '../../hooks/people/useProfile';
import { useMe } from '../../hooks/useMe';

const UNKNOWN = '–';

export function ProfileScreen({ navigation }) {
    const me = useMe();
    const { friendCount = UNKNOWN, hostedCount = UNKNOWN } = useProfile(me.id).data ?? {};
    const { activityCount = UNKNOWN } = useRecord().data ?? {};
    const requestCount = useIncomingRequestCount();
    // The first visit shows the card without waiting for the long menus.
    const hasOpened = useDeferredValue(true, false);
    const open = (screen, params) => () => navigation.navigate(screen, params);
    const stats = [
        {
            label: friendCount === 1 ? 'Friend' : 'Friends',
            value: friendCount,
            onPress: open('People', { tab: 'friends' }),
        },
        {
            label: activityCount === 1 ? 'Activity' : 'Activities',
            value: activityCount,
            onPress: open('Record'),
        },
        { label: 'Hosted', value: hostedCount, onPress: open('Person', { userId: me.id }) },
    ];

    return (
        <Screen scroll title="Profile">
            <ProfileCard person={me} memberSince={me.createdAt} stats={stats}>
                <EditProfileButton />
            </ProfileCard>
            <Card flush>
                <MenuRow
                    icon="people-outline"
                    label="People"
                    count={requestCount}
                    onPress={open('People', requestCount > 0 ? { tab: 'requests' } : undefined)}
                />
                <MenuRow icon="bar-chart-outline" label="My record" onPress={open('Record')} />
            </Card>
            {hasOpened && (
                <>
                    <SectionCard flush title="Settings">
                        <MenuRow
                            icon="notifications-outline"
                            label="Notification settings"
                            onPress={open('NotificationSettings')}
                        />
                        <MenuRow
                            icon="calendar-outline"
                            label="Calendar subscription"
                            onPress={open('CalendarSubscription')}
                        />
                        <AppearanceRow />
                    </SectionCard>
                    <SectionCard flush title="Privacy and safety">
                        <MenuRow
                            icon="ban-outline"
                            label="Blocked list"
                            onPress={open('Blocked')}
                        />
                        <MenuRow
                            icon="eye-off-outline"
                            label="Hidden items"
                            onPress={open('Hidden')}
                        />
                        <PublicPageRows />
                    </SectionCard>
                    <SectionCard flush title="Account">
                        <DownloadDataRow />
                        <SignOutRow />
                        <MenuRow
                            danger
                            icon="trash-outline"
                            label="Delete account"
                            onPress={open('DeleteAccount')}
                        />
                    </SectionCard>
                </>
            )}
        </Screen>
    );
}
