import { DISTANCE_SPORTS } from '@turnout/rules/sports.js';
import { useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { SwitchField } from '../common/SwitchField';
import { PaceGroupsField } from '../participation/PaceGroupsField';
import { RouteField } from '../tracks/RouteField';

/**
 * What organisers need and most people don't. It starts open where any of it is in use.
 * @param {(top: number) => void} props.onUnfold Called once a press has opened it.
 */
export function MoreOptions({ control, activity, onUnfold }) {
    const { defaultValues, errors } = useFormState({ control, name: ['paceGroups', 'routeId'] });
    const { needsApproval, paceGroups, routeId } = defaultValues;
    const [unfolded, setUnfolded] = useState(
        needsApproval || paceGroups.length > 0 || Boolean(routeId),
    );
    const coversGround = DISTANCE_SPORTS.includes(useWatch({ control, name: 'sport' }));
    const mustShow = Boolean(errors.paceGroups ?? errors.routeId);
    if (mustShow && !unfolded) setUnfolded(true);

    const opening = useRef(false);
    function toggle() {
        opening.current = !unfolded;
        setUnfolded(!unfolded);
    }
    function handleLayout({ nativeEvent }) {
        if (opening.current) onUnfold(nativeEvent.layout.y);
        opening.current = false;
    }

    return (
        <Card flush onLayout={handleLayout}>
            <MenuRow
                icon="options-outline"
                label="More options"
                hint={coversGround ? 'Approval, pace groups and route' : 'Approve who joins'}
                aria-expanded={unfolded}
                right={
                    <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="quiet" />
                }
                onPress={toggle}
            />
            {unfolded && (
                <View style={styles.fields}>
                    <SwitchField
                        control={control}
                        name="needsApproval"
                        label="Needs approval"
                        hint="People ask to join, and see only the area until you approve them."
                    />
                    {coversGround && (
                        <PaceGroupsField
                            control={control}
                            name="paceGroups"
                            activityId={activity?.id}
                        />
                    )}
                    {coversGround && <RouteField control={control} activity={activity} />}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    fields: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
