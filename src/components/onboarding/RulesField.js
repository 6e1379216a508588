import { COMMUNITY_RULES } from '@turnout/rules/communityRules.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { SectionCard } from '../common/SectionCard';
import { Tappable } from '../common/Tappable';

/** The community rules, with the box that accepts them. */
export function RulesField({ control, name }) {
    const { field, fieldState } = useController({ control, name, defaultValue: false });
    const { value: accepted, onChange } = field;
    return (
        <SectionCard title="Playing fair" icon="shield-checkmark-outline">
            <FieldFrame label="Community rules" error={fieldState.error?.message}>
                {COMMUNITY_RULES.map(({ title, detail }) => (
                    <AppText key={title} variant="small" tone="quiet">
                        <AppText variant="label" tone="onTint">
                            {title}.
                        </AppText>{' '}
                        {detail}
                    </AppText>
                ))}
                <Tappable
                    role="checkbox"
                    aria-checked={accepted}
                    onPress={() => onChange(!accepted)}
                    style={styles.box}
                >
                    <Icon
                        name={accepted ? 'checkbox' : 'square-outline'}
                        size={26}
                        tone={accepted ? 'brand' : 'quiet'}
                    />
                    <AppText variant="strong" style={styles.label}>
                        I accept the community rules
                    </AppText>
                </Tappable>
            </FieldFrame>
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    box: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
});
