import { useNavigation } from '@react-navigation/native';
import { GROUP_ROLES } from '../../constants/groups';
import { useTransfer } from '../../hooks/groups/useTransfer';
import { PersonRow } from '../common/PersonRow';
import { PillButton } from '../common/PillButton';

/** A member, for an owner who is choosing their successor. */
export function HeirRow({ group, member }) {
    const navigation = useNavigation();
    const transfer = useTransfer(group, member, () => navigation.goBack());
    return (
        <PersonRow
            card
            person={member}
            note={member.role !== 'member' && GROUP_ROLES[member.role].label}
            right={
                member.role !== 'owner' && (
                    <PillButton
                        small
                        variant="outlined"
                        label="Choose"
                        spokenLabel={`Choose ${member.displayName}`}
                        loading={transfer.isPending}
                        onPress={() => transfer.run()}
                    />
                )
            }
        />
    );
}
