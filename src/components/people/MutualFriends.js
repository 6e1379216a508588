import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { SectionCard } from '../common/SectionCard';
import { Tappable } from '../common/Tappable';

/** `people` are the first of the `count` friends in common. */
export function MutualFriends({ people, count }) {
    const openProfile = useOpenProfile();
    return (
        <SectionCard flush title="Mutual friends">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.strip}
            >
                {people.map((person) => (
                    <Tappable
                        key={person.id}
                        onPress={() => openProfile(person)}
                        style={styles.friend}
                    >
                        <Avatar person={person} size={52} style={styles.centred} />
                        <AppText variant="caption" center numberOfLines={2}>
                            {person.displayName}
                        </AppText>
                    </Tappable>
                ))}
                {count > people.length && (
                    <AppText variant="small" tone="quiet" style={styles.centred}>
                        and {(count - people.length).toLocaleString()} more
                    </AppText>
                )}
            </ScrollView>
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    strip: { gap: spacing.xs, padding: spacing.sm },
    friend: { width: 72, gap: spacing.xs },
    centred: { alignSelf: 'center' },
});
