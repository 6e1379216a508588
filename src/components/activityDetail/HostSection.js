import { useNavigation } from '@react-navigation/native';
import { PersonRow } from '../common/PersonRow';
import { SectionCard } from '../common/SectionCard';
import { StandingLine } from '../people/StandingLine';

export function HostSection({ activity: { host, hostStanding } }) {
    const navigation = useNavigation();
    return (
        <SectionCard flush title="Know the host" icon="shield-checkmark-outline">
            <PersonRow
                person={host}
                onPress={() => navigation.navigate('Person', { userId: host.id })}
            >
                <StandingLine standing={hostStanding} />
            </PersonRow>
        </SectionCard>
    );
}
