import { StyleSheet } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { AppText } from '../common/AppText';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';

const SPORTS_SHOWN = 3;

export function SuggestionReasons({ sharedSports }) {
    return (
        <PillRow style={styles.row}>
            <FactPill icon="location-outline" label="Nearby" />
            {sharedSports.length > 0 && (
                <AppText variant="caption" tone="quiet">
                    You both like
                </AppText>
            )}
            {sharedSports.slice(0, SPORTS_SHOWN).map((sport) => (
                <FactPill key={sport} icon={SPORTS[sport].icon} label={SPORTS[sport].label} />
            ))}
        </PillRow>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1 },
});
