import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ConnectingScreen } from '../screens/onboarding/ConnectingScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';

const SCREEN_FOR_STATUS = {
    signedOut: { name: 'SignIn', component: SignInScreen },
    connecting: { name: 'Connecting', component: ConnectingScreen },
    settingUp: { name: 'ProfileSetup', component: ProfileSetupScreen },
};

const Stack = createNativeStackNavigator();

export function OnboardingNavigator({ status }) {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Screen {...SCREEN_FOR_STATUS[status]} />
        </Stack.Navigator>
    );
}
