import { isFull } from '@turnout/rules/activities.js';
import { mayJoin } from '@turnout/rules/seats.js';
import { useState } from 'react';
import { useJoin } from '../../hooks/participation/useJoin';
import { useMe } from '../../hooks/useMe';
import { useOnline } from '../../hooks/useOnline';
import { AskToJoinSheet } from './AskToJoinSheet';
import { JoinPanel } from './JoinPanel';
import { JoinPill } from './JoinPill';
import { PaceGroupSheet } from './PaceGroupSheet';

/** Join, or where the person stands: a card's pill, or with `wide` the main action of a screen. */
export function JoinButton({ activity, wide = false }) {
    const me = useMe();
    const online = useOnline();
    const [sheet, setSheet] = useState(null);
    const { join, isJoining } = useJoin(activity.id, {
        onSignedUp: ({ hasPaceGroups }) => setSheet(hasPaceGroups ? 'paceGroup' : null),
    });
    const close = () => setSheet(null);

    const invited = activity.myStatus === 'invited';
    const action =
        activity.approximate && !invited
            ? { label: 'Ask to join', onPress: () => setSheet('ask') }
            : { label: invited ? 'Accept invite' : 'Join', onPress: () => join() };
    // A seat that looks free shows as taken from the tap on.
    const seemsSeated =
        isJoining && mayJoin(activity) && !activity.approximate && !isFull(activity);
    const shown = seemsSeated ? { ...activity, myStatus: 'going' } : activity;
    const Face = wide ? JoinPanel : JoinPill;

    return (
        <>
            <Face
                activity={shown}
                isHost={activity.hostId === me.id}
                action={mayJoin(shown) && { ...action, loading: isJoining, disabled: !online }}
            />
            {sheet === 'ask' && (
                <AskToJoinSheet onAsk={join} isAsking={isJoining} onClose={close} />
            )}
            {sheet === 'paceGroup' && <PaceGroupSheet activityId={activity.id} onClose={close} />}
        </>
    );
}
