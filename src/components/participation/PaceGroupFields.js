import { PARTICIPATION_LIMITS } from '@turnout/rules/participation.js';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { PickerField } from '../common/PickerField';
import { RoundIconButton } from '../common/RoundIconButton';
import { TextField } from '../common/TextField';

/** The fields of one group in a PaceGroupsField. */
export function PaceGroupFields({ control, name, title, leaders, onRemove }) {
    const { colors } = useAppTheme();
    return (
        <View
            role="group"
            aria-label={title}
            style={[styles.group, { borderColor: colors.border }]}
        >
            <View style={styles.heading}>
                <AppText variant="label" tone="primary" style={styles.title}>
                    {title}
                </AppText>
                <RoundIconButton
                    icon="trash-outline"
                    variant="quiet"
                    label={`Remove ${title.toLowerCase()}`}
                    onPress={onRemove}
                />
            </View>
            <TextField
                control={control}
                name={`${name}.label`}
                label="Name"
                placeholder="Chatty"
                limit={PARTICIPATION_LIMITS.paceGroupLabel.max}
            />
            <TextField
                control={control}
                name={`${name}.pace`}
                label="Pace"
                placeholder="6:30/km"
                autoCapitalize="none"
                limit={PARTICIPATION_LIMITS.paceGroupPace.max}
            />
            <PickerField
                control={control}
                name={`${name}.leaderId`}
                label="Leader"
                options={leaders}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    group: {
        gap: spacing.md,
        marginBottom: spacing.xs,
        padding: spacing.md,
        paddingTop: 0,
        borderWidth: 1,
        borderRadius: radius.card,
    },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        marginRight: -spacing.sm,
        marginBottom: -spacing.md,
    },
    title: { flex: 1 },
});
