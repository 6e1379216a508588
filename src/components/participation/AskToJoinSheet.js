import { joinRequest, PARTICIPATION_LIMITS } from '@turnout/rules/participation.js';
import { OneFieldSheet } from './OneFieldSheet';

const MESSAGE_FIELD = {
    name: 'message',
    label: 'Message (optional)',
    placeholder: 'Say hello, and what you have done before',
    hint: 'Only hosts read this. You get the meeting point once approved.',
    limit: PARTICIPATION_LIMITS.message.max,
    multiline: true,
};

export function AskToJoinSheet({ onAsk, isAsking, onClose }) {
    return (
        <OneFieldSheet
            title="Ask to join"
            schema={joinRequest}
            field={MESSAGE_FIELD}
            button={{ label: 'Send request', loading: isAsking }}
            onSubmit={onAsk}
            onClose={onClose}
        />
    );
}
