import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../hooks/useAppTheme';
import { TABS } from './areas';
import { TabIcon } from './TabIcon';

const BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator();

export function SignedInTabs() {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: colors.quiet,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: styles.label,
                tabBarAllowFontScaling: false,
                tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
            }}
        >
            {TABS.map(({ name, component, icon, Badge }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{
                        tabBarIcon: ({ focused }) => (
                            <TabIcon icon={icon} Badge={Badge} focused={focused} />
                        ),
                    }}
                />
            ))}
        </Tab.Navigator>
    );
}

const styles = StyleSheet.create({
    // The label may use its tab's padding, so that "Notifications" fits a 320-point screen.
    label: {
        minWidth: 64,
        fontFamily: 'System',
        fontSize: 10,
        lineHeight: 14,
        fontWeight: '600',
        letterSpacing: -0.1,
    },
});
