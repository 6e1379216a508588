import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { REPORT_TARGETS } from '../../constants/reports';
import { useHide } from '../../hooks/people/useHide';
import { EmptyNotice } from '../common/EmptyNotice';
import { MenuRow } from '../common/MenuRow';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { SectionCard } from '../common/SectionCard';
import { BlockRow } from './BlockRow';

export function ReportSent({ title, target: { targetType, targetId, name, person, isBlocked } }) {
    const navigation = useNavigation();
    const hide = useHide();
    const [isHiding, setHiding] = useState(false);
    const { noun, hiding } = REPORT_TARGETS[targetType];
    const blockable = targetType === 'user' ? { id: targetId, displayName: name } : person;

    // The screen beneath is the target's own, unless it is a comment's thread.
    const leaveTarget = () => navigation.pop(targetType === 'comment' ? 1 : 2);

    async function hideAndLeave() {
        setHiding(true);
        if (await hide(targetType, targetId)) leaveTarget();
        else setHiding(false);
    }

    return (
        <Screen
            scroll
            title={title}
            footer={<PillButton wide label="Done" onPress={() => navigation.goBack()} />}
        >
            <EmptyNotice
                icon="shield-checkmark-outline"
                title="Report sent"
                message="Thank you. It will be checked against the community rules."
            />
            {hiding && !isBlocked && (
                <SectionCard flush title="In the meantime">
                    <MenuRow
                        icon="eye-off-outline"
                        label={`Hide this ${noun}`}
                        hint={hiding}
                        right={null}
                        disabled={isHiding}
                        onPress={hideAndLeave}
                    />
                    {blockable && <BlockRow person={blockable} onBlocked={leaveTarget} />}
                </SectionCard>
            )}
        </Screen>
    );
}
