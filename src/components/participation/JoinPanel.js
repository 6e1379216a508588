import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLeave } from '../../hooks/participation/useLeave';
import { useOnline } from '../../hooks/useOnline';
import { describeMyPlace } from '../../utils/participation';
import { AppText } from '../common/AppText';
import { InlineNotice } from '../common/InlineNotice';
import { PillButton } from '../common/PillButton';

const WAYS_OUT = {
    going: 'Leave',
    waiting: 'Leave waitlist',
    requested: 'Withdraw request',
    invited: "Can't make it",
};

/** JoinButton's face on the activity's own screen, where there is also a way out. */
export function JoinPanel({ activity, isHost, action }) {
    const navigation = useNavigation();
    const online = useOnline();
    const { leave, isLeaving } = useLeave(activity);

    if (isHost) {
        return (
            <PillButton
                wide
                icon="person-add-outline"
                label="Invite friends"
                onPress={() => navigation.navigate('Invite', { activityId: activity.id })}
            />
        );
    }

    const place = describeMyPlace(activity);
    const wayOut = WAYS_OUT[activity.myStatus];
    return (
        <View style={styles.panel}>
            {place && <InlineNotice message={place.message} icon={place.icon} tone={place.tone} />}
            {action && <PillButton wide {...action} />}
            {wayOut && (
                <PillButton
                    wide={!action}
                    variant={action ? 'text' : 'outlined'}
                    label={wayOut}
                    loading={isLeaving}
                    disabled={!online}
                    onPress={leave}
                />
            )}
            {!online && (
                <AppText variant="small" tone="quiet" center>
                    {"You're offline"}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.sm },
});
