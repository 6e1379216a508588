import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { FeedFiltersProvider } from '../components/feed/FeedFiltersProvider';
import { OriginProvider } from '../components/map/OriginProvider';
import { BackgroundWork } from '../components/notifications/BackgroundWork';
import { SCREENS } from './areas';
import { SignedInTabs } from './SignedInTabs';

const Stack = createNativeStackNavigator();

// A link to the screen in front only swaps its params, so another subject must start it afresh.
// `getId` would push instead, but it also reorders screens, which breaks the native stack.
function keyedBySubject({ route: { params }, children }) {
    const subject = params?.activityId ?? params?.groupId ?? params?.userId;
    return <Fragment key={subject}>{children}</Fragment>;
}

/** Mounted exactly while a person with a profile is signed in, so their background work goes here. */
export function SignedInNavigator() {
    return (
        <OriginProvider>
            <FeedFiltersProvider>
                <Stack.Navigator
                    screenOptions={{ headerShown: false }}
                    screenLayout={keyedBySubject}
                >
                    <Stack.Screen name="Tabs" component={SignedInTabs} />
                    {SCREENS.map(({ path, ...screen }) => (
                        <Stack.Screen key={screen.name} {...screen} />
                    ))}
                </Stack.Navigator>
                <BackgroundWork />
            </FeedFiltersProvider>
        </OriginProvider>
    );
}
