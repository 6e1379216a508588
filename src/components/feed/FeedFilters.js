import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { DEFAULT_FILTERS } from '../../constants/feed';
import { SPORTS } from '../../constants/sports';
import { useFeedFilters } from '../../hooks/feed/useFeedFilters';
import { formatLength } from '../../utils/distances';
import { formatDay } from '../../utils/times';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { FiltersSheet } from './FiltersSheet';

/** A row of pills that show the current filters, and open the sheet that changes them. */
export function FeedFilters({ style }) {
    const { filters } = useFeedFilters();
    const [editing, setEditing] = useState(false);
    const sport = SPORTS[filters.sport] ?? { label: 'All sports', icon: 'apps' };
    const pills = [
        { name: 'sport', title: 'Sport', icon: sport.icon, label: sport.label },
        {
            name: 'radius',
            title: 'Distance',
            icon: 'navigate',
            label: formatLength(filters.radius),
        },
        {
            name: 'date',
            title: 'Date',
            icon: 'calendar-clear',
            label: filters.date ? formatDay(parseISO(filters.date)) : 'Any day',
        },
    ];
    return (
        <>
            <ChipBar style={style}>
                {pills.map(({ name, title, icon, label }) => (
                    <Chip
                        key={name}
                        tinted
                        selected={filters[name] !== DEFAULT_FILTERS[name]}
                        icon={icon}
                        label={label}
                        spokenLabel={`${title}: ${label}`}
                        onPress={() => setEditing(true)}
                    />
                ))}
            </ChipBar>
            <FiltersSheet visible={editing} onClose={() => setEditing(false)} />
        </>
    );
}
