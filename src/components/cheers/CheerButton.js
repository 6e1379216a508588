import { StyleSheet } from 'react-native';
import { useCheer } from '../../hooks/cheers/useCheers';
import { useMe } from '../../hooks/useMe';
import { useOnline } from '../../hooks/useOnline';
import { joinFacts, plural } from '../../utils/words';
import { FactPill } from '../common/FactPill';
import { PillButton } from '../common/PillButton';

/** Cheers the activity, or `person` if given. A second tap takes the cheer back. */
export function CheerButton({ activityId, person }) {
    const me = useMe();
    const online = useOnline();
    const { count, mine, toggle } = useCheer(activityId, person?.id ?? null);
    const cheers = plural(count, 'cheer');
    if (person?.id === me.id)
        return count > 0 && <FactPill icon="hand-clap" label={cheers} style={styles.mine} />;

    const verb = mine ? 'Cheered' : 'Cheer';
    const action = person ? `${verb} ${person.displayName}` : verb;
    // Beside a name there is room for only the number.
    const label = joinFacts([!person && verb, count > 0 && count.toLocaleString()]);
    return (
        <PillButton
            small
            icon="hand-clap"
            variant={mine ? 'filled' : 'tinted'}
            label={label}
            spokenLabel={count > 0 ? `${action}, ${cheers}` : action}
            accessibilityHint={mine ? 'Takes your cheer back' : undefined}
            disabled={!online}
            onPress={toggle}
        />
    );
}

const styles = StyleSheet.create({
    mine: { alignSelf: 'center' },
});
