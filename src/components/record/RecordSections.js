import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { plural } from '../../utils/words';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { SectionCard } from '../common/SectionCard';
import { StatStrip } from '../common/StatStrip';
import { SportTally } from './SportTally';
import { WeeklyChart } from './WeeklyChart';

export function RecordSections({ record }) {
    const openProfile = useOpenProfile();
    const { activityCount, totalMinutes, weeks, sports, partners } = record;
    const hours = (totalMinutes / 60).toLocaleString(undefined, { maximumFractionDigits: 1 });
    return (
        <>
            <Card>
                <StatStrip
                    stats={[
                        { label: 'This week', value: weeks.at(-1).count },
                        { label: 'All time', value: activityCount },
                        { label: 'Hours out', value: hours },
                    ]}
                />
            </Card>
            <SectionCard title="Activities per week" icon="bar-chart-outline">
                <WeeklyChart weeks={weeks} />
            </SectionCard>
            <SectionCard title="Sports" icon="ribbon-outline">
                {sports.map((tally) => (
                    <SportTally key={tally.sport} {...tally} total={activityCount} />
                ))}
            </SectionCard>
            {partners.length > 0 && (
                <SectionCard flush title="Most often with" icon="people-outline">
                    {partners.map((partner) => (
                        <PersonRow
                            key={partner.id}
                            person={partner}
                            subtitle={`${plural(partner.count, 'activity', 'activities')} together`}
                            onPress={() => openProfile(partner)}
                        />
                    ))}
                </SectionCard>
            )}
        </>
    );
}
