import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Announcements } from '../comments/Announcements';
import { CommentsSection } from '../comments/CommentsSection';
import { AppText } from '../common/AppText';
import { SectionCard } from '../common/SectionCard';
import { PaceGroupsSection } from '../participation/PaceGroupsSection';
import { PeopleGoingSection } from '../participation/PeopleGoingSection';
import { OtherDatesSection } from '../series/OtherDatesSection';
import { RouteSection } from '../tracks/RouteSection';
import { HostSection } from './HostSection';
import { PlaceSection } from './PlaceSection';

/** The cards below the summary. Until `isWhole`, only those that a list's copy can fill. */
export function ActivitySections({ activity, isWhole }) {
    return (
        <View style={styles.sections}>
            {isWhole && !activity.approximate && <Announcements activity={activity} />}
            {activity.description && (
                <SectionCard title="About" icon="document-text-outline">
                    <AppText selectable>{activity.description}</AppText>
                </SectionCard>
            )}
            <PlaceSection activity={activity} />
            {activity.routeId && <RouteSection activity={activity} />}
            {isWhole && <PeopleGoingSection activity={activity} />}
            {isWhole && <PaceGroupsSection activity={activity} />}
            {activity.series && <OtherDatesSection activity={activity} />}
            {activity.hostStanding && activity.myRole !== 'host' && (
                <HostSection activity={activity} />
            )}
            {isWhole && <CommentsSection activity={activity} />}
        </View>
    );
}

const styles = StyleSheet.create({
    sections: { gap: spacing.md, padding: spacing.lg },
});
