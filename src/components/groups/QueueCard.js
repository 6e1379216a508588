import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { PersonRow } from '../common/PersonRow';

/** The frame of a request or a reported comment: its person, above the children. */
export function QueueCard({ person, children, ...rest }) {
    const openProfile = useOpenProfile();
    return (
        <PersonRow card person={person} onPress={() => openProfile(person)} {...rest}>
            <View style={styles.body}>{children}</View>
        </PersonRow>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, gap: spacing.sm },
});
