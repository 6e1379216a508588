import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Reads a query again when its screen comes back to the front, for changes that send no event. */
export function useRefetchOnReturn({ refetch }) {
    const navigation = useNavigation();
    useEffect(
        () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
        [navigation, refetch],
    );
}
