import { useNavigation } from '@react-navigation/native';
import { isFull } from '@turnout/rules/activities.js';
import { isOpen, isRollCallOpen, mayInvite, ROLL_CALL_LEAD_MIN } from '@turnout/rules/seats.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { joinFacts, plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { SectionCard } from '../common/SectionCard';
import { GoingFaces } from './GoingFaces';

const TITLES = { scheduled: "Who's going", completed: 'Who went', cancelled: 'Who had joined' };

function describeSeats({ status, goingCount, capacity, heldSeatCount, waitingCount }) {
    const people = plural(goingCount, 'person', 'people');
    if (status !== 'scheduled') return people;
    return joinFacts([
        capacity === null ? people : `${goingCount} of ${capacity} seats taken`,
        heldSeatCount > 0 &&
            `${heldSeatCount} held for ${heldSeatCount === 1 ? 'a guest' : 'guests'}`,
        waitingCount > 0 && `${waitingCount} waiting`,
    ]);
}

function toolsFor(activity, now) {
    const { myRole, capacity } = activity;
    const open = isOpen(activity, now);
    return [
        // The host has this as the screen's main action.
        open &&
            mayInvite(activity) &&
            myRole !== 'host' && {
                screen: 'Invite',
                icon: 'person-add-outline',
                label: 'Invite friends',
            },
        open &&
            myRole &&
            capacity !== null &&
            !isFull(activity) && {
                screen: 'Substitutes',
                icon: 'swap-horizontal',
                label: 'Find a substitute',
            },
        myRole &&
            isRollCallOpen(activity, now) && {
                screen: 'RollCall',
                icon: 'checkbox-outline',
                label: 'Roll call',
            },
    ].filter(Boolean);
}

/** Who is going, and the ways to invite and manage. Needs the whole activity, not a list's copy. */
export function PeopleGoingSection({ activity }) {
    const navigation = useNavigation();
    const open = (screen) => () => navigation.navigate(screen, { activityId: activity.id });
    const now = new Date();
    const managing = Boolean(activity.myRole) && isOpen(activity, now);
    const seeAll = managing
        ? { label: 'Manage', spokenLabel: 'Manage people' }
        : { label: 'See all', spokenLabel: 'See all people' };

    return (
        <SectionCard
            flush
            title={TITLES[activity.status]}
            icon="people-outline"
            action={!activity.approximate && { ...seeAll, onPress: open('Participants') }}
        >
            <View style={styles.people}>
                <AppText variant="small" tone="quiet">
                    {describeSeats(activity)}
                </AppText>
                {activity.approximate ? (
                    <AppText tone="quiet">You can see who once a host approves you.</AppText>
                ) : (
                    <GoingFaces activity={activity} />
                )}
                {managing && !isRollCallOpen(activity, now) && (
                    <AppText
                        variant="caption"
                        tone="quiet"
                    >{`Roll call opens ${ROLL_CALL_LEAD_MIN} minutes before the start.`}</AppText>
                )}
            </View>
            {toolsFor(activity, now).map(({ screen, ...row }) => (
                <MenuRow key={screen} onPress={open(screen)} {...row} />
            ))}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    people: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
