import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCancelActivity } from '../../hooks/activities/useCancelActivity';
import { useOnline } from '../../hooks/useOnline';
import { PillButton } from '../common/PillButton';

export function HostTools({ activity }) {
    const navigation = useNavigation();
    const online = useOnline();
    const cancel = useCancelActivity(activity);
    return (
        <View style={styles.tools}>
            <PillButton
                grow
                variant="outlined"
                icon="create-outline"
                label="Edit"
                spokenLabel="Edit activity"
                disabled={!online}
                onPress={() => navigation.navigate('EditActivity', { activityId: activity.id })}
            />
            <PillButton
                grow
                variant="neutral"
                icon="close-circle-outline"
                label="Cancel"
                spokenLabel="Cancel activity"
                disabled={!online}
                onPress={cancel}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tools: { flexDirection: 'row', gap: spacing.sm },
});
