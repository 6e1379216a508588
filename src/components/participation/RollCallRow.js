import { Icon } from '../common/Icon';
import { PersonRow } from '../common/PersonRow';
import { Tappable } from '../common/Tappable';

const MARKS = {
    true: { name: 'checkmark-circle', tone: 'success' },
    false: { name: 'close-circle-outline', tone: 'error' },
    null: { name: 'ellipse-outline', tone: 'quiet' },
};

/** A whole row that ticks someone off, for a host with one hand free. */
export function RollCallRow({ attendee, subtitle, onToggle }) {
    const { attended } = attendee;
    return (
        <Tappable
            role="checkbox"
            aria-checked={attended === true}
            onPress={() => onToggle(attendee)}
        >
            <PersonRow
                card
                person={attendee}
                subtitle={subtitle}
                note={attended === false && 'No-show'}
                right={<Icon size={30} {...MARKS[attended]} />}
            />
        </Tappable>
    );
}
