import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FeedFiltersProvider } from '../components/feed/FeedFiltersProvider';
import { OriginProvider } from '../components/map/OriginProvider';
import { BackgroundWork } from '../components/notifications/BackgroundWork';
import { SCREENS } from './areas';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** Mounted exactly while a person with a profile is signed in, so their background work goes here. */
export function SignedInNavigator() {
    return (
        <OriginProvider>
            <FeedFiltersProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                    {SCREENS.map(({ path, ...screen }) => (
                        <Stack.Screen key={screen.name} {...screen} />
                    ))}
                </Stack.Navigator>
                <BackgroundWork />
            </FeedFiltersProvider>
        </OriginProvider>
    );
}
