import { useState } from 'react';
import { useCheerCounts } from '../../hooks/cheers/useCheers';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { Sheet } from '../common/Sheet';
import { CheerButton } from './CheerButton';
import { WhoCheered } from './WhoCheered';

/** An activity's Cheer button and the way to who cheered, with any other pills between them. */
export function CheersBar({ activityId, children }) {
    const openProfile = useOpenProfile();
    const [listOpen, setListOpen] = useState(false);
    const hasCheers = useCheerCounts(activityId).some(({ count }) => count > 0);

    function open(person) {
        setListOpen(false);
        openProfile(person);
    }

    return (
        <PillRow>
            <CheerButton activityId={activityId} />
            {children}
            {hasCheers && (
                <PillButton
                    small
                    variant="neutral"
                    icon="people-outline"
                    label="Who cheered"
                    onPress={() => setListOpen(true)}
                />
            )}
            <Sheet
                tall
                scroll={false}
                title="Cheers"
                visible={listOpen}
                onClose={() => setListOpen(false)}
            >
                <WhoCheered activityId={activityId} onOpen={open} />
            </Sheet>
        </PillRow>
    );
}
