import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { PersonRow } from '../common/PersonRow';
import { SectionCard } from '../common/SectionCard';
import { StandingLine } from '../people/StandingLine';

export function HostSection({ activity: { host, hostStanding } }) {
    const openProfile = useOpenProfile();
    return (
        <SectionCard flush title="Know the host" icon="shield-checkmark-outline">
            <PersonRow person={host} onPress={() => openProfile(host)}>
                <StandingLine standing={hostStanding} />
            </PersonRow>
        </SectionCard>
    );
}
