import { isEditable, phaseOf } from '@turnout/rules/activities.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Card } from '../common/Card';
import { InlineNotice } from '../common/InlineNotice';
import { JoinButton } from '../participation/JoinButton';
import { ParticipationNotices } from '../participation/ParticipationNotices';
import { PhotoCollage } from '../photos/PhotoCollage';
import { ActivityHeading } from './ActivityHeading';
import { ActivityMap } from './ActivityMap';
import { FactGrid } from './FactGrid';
import { HostTools } from './HostTools';
import { QuickActions } from './QuickActions';

const SHORT_SCREEN = 700;

const PHASE_NOTICES = {
    started: { icon: 'pulse', message: 'Happening now.' },
    cancelled: { tone: 'error', icon: 'close-circle', message: 'This activity was cancelled.' },
    completed: {
        tone: 'neutral',
        icon: 'flag',
        message: 'This activity is over. Comments and cheers stay open.',
    },
};

/** The top of the screen: a photo or the map, and then all that it takes to decide. */
export function ActivitySummary({ activity, isWhole }) {
    const now = new Date();
    const cover = useWindowDimensions().height < SHORT_SCREEN ? styles.lowCover : styles.cover;
    const notice = PHASE_NOTICES[phaseOf(activity, now)];
    return (
        <View>
            {activity.photoUrls.length > 0 ? (
                <PhotoCollage urls={activity.photoUrls} style={cover} />
            ) : (
                <ActivityMap activity={activity} style={cover} />
            )}
            <Card style={styles.sheet}>
                <ActivityHeading activity={activity} />
                {notice && <InlineNotice {...notice} />}
                <FactGrid activity={activity} />
                {isWhole && <ParticipationNotices activity={activity} />}
                {!notice && <JoinButton wide activity={activity} />}
                {isEditable(activity, now) && <HostTools activity={activity} />}
                {!activity.approximate && <QuickActions activity={activity} />}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { height: 210 },
    lowCover: { height: 160 },
    sheet: {
        gap: spacing.md,
        borderRadius: 0,
        borderBottomLeftRadius: radius.sheet,
        borderBottomRightRadius: radius.sheet,
    },
});
