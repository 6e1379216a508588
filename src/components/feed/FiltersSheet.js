import { RADIUS_STEPS_KM } from '@turnout/rules/feed.js';
import { DEFAULT_FILTERS } from '../../constants/feed';
import { SPORTS } from '../../constants/sports';
import { useFeedFilters } from '../../hooks/feed/useFeedFilters';
import { formatLength } from '../../utils/distances';
import { toOptions } from '../../utils/options';
import { ChoiceChips } from '../common/ChoiceChips';
import { FieldFrame } from '../common/FieldFrame';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { RangeSlider } from '../common/RangeSlider';
import { Sheet } from '../common/Sheet';
import { DayFilter } from './DayFilter';

const SPORT_OPTIONS = [{ value: null, label: 'All sports' }, ...toOptions(SPORTS)];

/** Changes the shared filters. Each change applies at once, so closing the sheet loses nothing. */
export function FiltersSheet({ visible, onClose }) {
    const { filters, changeFilters } = useFeedFilters();
    const footer = (
        <PillRow>
            <PillButton
                grow
                variant="neutral"
                label="Reset"
                onPress={() => changeFilters(DEFAULT_FILTERS)}
            />
            <PillButton grow label="Done" onPress={onClose} />
        </PillRow>
    );
    return (
        <Sheet visible={visible} onClose={onClose} title="Filters" footer={footer}>
            <FieldFrame label="Sport">
                <ChoiceChips
                    label="Sport"
                    options={SPORT_OPTIONS}
                    value={filters.sport}
                    onChange={(sport) => changeFilters({ sport })}
                />
            </FieldFrame>
            <RangeSlider
                label="Distance"
                steps={RADIUS_STEPS_KM}
                format={formatLength}
                value={filters.radius}
                onChange={(radius) => changeFilters({ radius })}
            />
            <DayFilter value={filters.date} onChange={(date) => changeFilters({ date })} />
        </Sheet>
    );
}
