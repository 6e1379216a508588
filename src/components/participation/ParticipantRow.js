import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useParticipantActions } from '../../hooks/participation/useParticipantActions';
import { describePart } from '../../utils/participation';
import { ActionSheet } from '../common/ActionSheet';
import { PersonRow } from '../common/PersonRow';
import { RoundIconButton } from '../common/RoundIconButton';

/** Someone going or waiting, with a menu for those who manage them. */
export function ParticipantRow({ activity, person }) {
    const navigation = useNavigation();
    const actions = useParticipantActions(activity, person);
    const [menuOpen, setMenuOpen] = useState(false);
    return (
        <>
            <PersonRow
                card
                person={person}
                note={describePart(person, activity)}
                onPress={() => navigation.navigate('Person', { userId: person.id })}
                right={
                    actions.length > 0 && (
                        <RoundIconButton
                            icon="ellipsis-horizontal"
                            variant="quiet"
                            label={`Manage ${person.displayName}`}
                            onPress={() => setMenuOpen(true)}
                        />
                    )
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
