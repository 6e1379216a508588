import { useState } from 'react';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { ActionSheet } from './ActionSheet';
import { PersonRow } from './PersonRow';
import { RoundIconButton } from './RoundIconButton';

/** A person's card that opens their profile, with any `accessory` and then a menu of any `actions`. */
export function ManagedPersonRow({ person, note, accessory, actions }) {
    const openProfile = useOpenProfile();
    const [menuOpen, setMenuOpen] = useState(false);
    return (
        <>
            <PersonRow
                card
                person={person}
                note={note}
                onPress={() => openProfile(person)}
                right={
                    <>
                        {accessory}
                        {actions.length > 0 && (
                            <RoundIconButton
                                icon="ellipsis-horizontal"
                                variant="quiet"
                                label={`Manage ${person.displayName}`}
                                onPress={() => setMenuOpen(true)}
                            />
                        )}
                    </>
                }
            />
            <ActionSheet
                visible={menuOpen}
                onClose={() => setMenuOpen(false)}
                title={person.displayName}
                actions={actions}
            />
        </>
    );
}
