import { StyleSheet } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { AppText } from '../common/AppText';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';

export function SuggestionReasons({ sharedSports }) {
    return (
        <PillRow style={styles.row}>
            <FactPill icon="location-outline" label="Nearby" />
            {sharedSports.length > 0 && (
                <AppText variant="caption" tone="quiet">
                    You both like
                </AppText>
            )}
            {sharedSports.map((sport) => (
                <FactPill key={sport} icon={SPORTS[sport].icon} label={SPORTS[sport].label} />
            ))}
        </PillRow>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1 },
});
