import { useNavigation } from '@react-navigation/native';

/** Gives a function that opens a person's profile on top of this screen. */
export function useOpenProfile() {
    const navigation = useNavigation();
    return (person) => navigation.push('Person', { userId: person.id });
}
