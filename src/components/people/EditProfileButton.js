import { useNavigation } from '@react-navigation/native';
import { PillButton } from '../common/PillButton';

export function EditProfileButton() {
    const navigation = useNavigation();
    return (
        <PillButton
            variant="tinted"
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
        />
    );
}
