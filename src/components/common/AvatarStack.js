import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';

/** The first `max` of `people` as overlapping, ringed avatars. */
export function AvatarStack({ people, max = 3, size = 32 }) {
    return (
        <View style={styles.stack}>
            {people.slice(0, max).map((person, index) => (
                <Avatar
                    key={person.id}
                    person={person}
                    size={size}
                    ring="card"
                    style={index > 0 && { marginLeft: -size / 5 }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { flexDirection: 'row' },
});
