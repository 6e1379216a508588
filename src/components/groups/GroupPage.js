import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useGroupActivities } from '../../hooks/groups/useGroupActivities';
import { ActivityCard } from '../activities/ActivityCard';
import { AppText } from '../common/AppText';
import { PagedList } from '../common/PagedList';
import { GroupAbout } from './GroupAbout';
import { GroupActions } from './GroupActions';
import { GroupCover } from './GroupCover';
import { SharedLabel } from './SharedLabel';

/** A group above its upcoming activities. Pulling down reloads both, the group by `onRefresh`. */
export function GroupPage({ group, onRefresh }) {
    const activities = useGroupActivities(group);
    const refetch = (options) => Promise.all([onRefresh(options), activities.refetch(options)]);

    return (
        <PagedList
            list={{ ...activities, refetch }}
            initialNumToRender={4}
            header={
                <View style={styles.header}>
                    <GroupCover group={group} />
                    <GroupActions group={group} />
                    <GroupAbout group={group} />
                    <AppText role="heading" aria-level={2} variant="heading" style={styles.heading}>
                        Upcoming activities
                    </AppText>
                </View>
            }
            renderItem={({ item }) => (
                <>
                    {item.groupId !== group.id && <SharedLabel group={group} activity={item} />}
                    <ActivityCard activity={item} />
                </>
            )}
            empty={{
                icon: 'calendar-outline',
                title: group.myRole ? 'Nothing planned yet' : 'No public activities',
                message: group.myRole
                    ? 'Post an activity, and every member hears about it.'
                    : 'Members also see what is posted for the group only.',
            }}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md },
    heading: { marginTop: spacing.sm },
});
