import { EmptyNotice } from './EmptyNotice';

/** Fills the place of something that failed to load, and offers Retry. */
export function ErrorNotice({ title = "That didn't load", message, onRetry }) {
    return (
        <EmptyNotice
            icon="alert-circle-outline"
            title={title}
            message={message}
            action={{ label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
        />
    );
}
