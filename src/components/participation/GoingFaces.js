import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePeopleOf } from '../../hooks/participation/usePeopleOf';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Tappable } from '../common/Tappable';

/** A strip of the first people going. The activity's own few stand in until it loads. */
export function GoingFaces({ activity }) {
    const openProfile = useOpenProfile();
    const going = usePeopleOf(activity.id, 'participants');
    const people = going.data ? going.items : activity.goingPreview;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.edgeToEdge}
            contentContainerStyle={styles.strip}
        >
            {people.map((person) => (
                <Tappable
                    key={person.id}
                    label={person.displayName}
                    onPress={() => openProfile(person)}
                    style={styles.face}
                >
                    <Avatar person={person} size={48} ring={Boolean(person.role)} />
                    <AppText variant="caption" center numberOfLines={1} style={styles.name}>
                        {person.displayName.split(' ')[0]}
                    </AppText>
                </Tappable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    edgeToEdge: { marginHorizontal: -spacing.lg },
    strip: { gap: spacing.md, paddingHorizontal: spacing.lg },
    face: { maxWidth: 88, alignItems: 'center', gap: spacing.xs },
    name: { alignSelf: 'stretch' },
});
