import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';

export const TabIcon = memo(function TabIcon({ icon, Badge, focused }) {
    return (
        <View>
            <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? 'brand' : 'quiet'}
            />
            {Badge && (
                <View style={styles.badge}>
                    <Badge />
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    badge: { position: 'absolute', top: -5, left: 14, width: 56, alignItems: 'flex-start' },
});
