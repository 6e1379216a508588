import { useState } from 'react';
import { usePlans } from '../../hooks/feed/usePlans';
import { toOptions } from '../../utils/options';
import { ActivityList } from '../activities/ActivityList';
import { ChipBar } from '../common/ChipBar';
import { ChoiceChips } from '../common/ChoiceChips';

const PERIODS = {
    upcoming: {
        label: 'Upcoming',
        empty: {
            icon: 'calendar-outline',
            title: 'No plans yet',
            message: 'Everything that you host, join or are invited to shows up here.',
        },
    },
    past: {
        label: 'Past',
        empty: {
            icon: 'history',
            title: 'No past activities',
            message: 'Once you have been out, you can look back on it here.',
        },
    },
};

/** What the person hosts, goes to, waits for or is invited to, at any distance. */
export function MyPlans({ onBrowse }) {
    const [when, setWhen] = useState('upcoming');
    const list = usePlans(when);
    return (
        <>
            <ChipBar>
                <ChoiceChips
                    label="Show plans"
                    options={toOptions(PERIODS)}
                    value={when}
                    onChange={setWhen}
                />
            </ChipBar>
            <ActivityList
                key={when}
                underButton
                list={list}
                empty={{
                    ...PERIODS[when].empty,
                    action: { label: 'Find an activity', onPress: onBrowse },
                }}
            />
        </>
    );
}
