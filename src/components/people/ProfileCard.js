import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { spacing } from '../../constants/theme';
import { formatMemberSince } from '../../utils/people';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { BrandGradient } from '../common/BrandGradient';
import { Card } from '../common/Card';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';
import { StatStrip } from '../common/StatStrip';

const AVATAR_SIZE = 96;

/**
 * The head of a profile. Put it first in the gutter: its cover reaches out to join the header.
 * `stats` is for StatStrip, and the children are the main actions.
 */
export function ProfileCard({ person, memberSince, stats, children }) {
    return (
        <View style={styles.frame}>
            <BrandGradient style={styles.cover} />
            <Card style={styles.card}>
                <View style={styles.identity}>
                    <AppText role="heading" aria-level={2} variant="display" center>
                        {person.displayName}
                    </AppText>
                    <AppText tone="quiet" center>
                        @{person.handle}
                    </AppText>
                    <AppText variant="caption" tone="quiet" center>
                        {formatMemberSince(memberSince)}
                    </AppText>
                </View>
                {person.sports.length > 0 && (
                    <PillRow style={styles.sports}>
                        {person.sports.map((sport) => (
                            <FactPill
                                key={sport}
                                icon={SPORTS[sport].icon}
                                label={SPORTS[sport].label}
                            />
                        ))}
                    </PillRow>
                )}
                <StatStrip stats={stats} />
                {children}
            </Card>
            <Avatar person={person} size={AVATAR_SIZE} ring="card" style={styles.avatar} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        marginTop: -spacing.lg,
        marginHorizontal: -spacing.lg,
        paddingTop: AVATAR_SIZE / 2,
        paddingHorizontal: spacing.lg,
    },
    cover: { position: 'absolute', top: 0, left: 0, right: 0, height: AVATAR_SIZE + spacing.xl },
    card: { gap: spacing.lg, paddingTop: AVATAR_SIZE / 2 + spacing.sm },
    avatar: { position: 'absolute', top: 0, alignSelf: 'center' },
    identity: { gap: 2 },
    sports: { justifyContent: 'center' },
});
