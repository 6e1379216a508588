import { COMMENT_LIMITS } from '@turnout/rules/comments.js';
import { textLength } from '@turnout/rules/text.js';
import { useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useComposer } from '../../hooks/comments/useComposer';
import { useMentionInput } from '../../hooks/comments/useMentionInput';
import { useOnline } from '../../hooks/useOnline';
import { AppText } from '../common/AppText';
import { InlineNotice } from '../common/InlineNotice';
import { OfflineNotice } from '../common/OfflineNotice';
import { RoundIconButton } from '../common/RoundIconButton';
import { SwitchRow } from '../common/SwitchRow';
import { TextBox } from '../common/TextBox';
import { MentionSuggestions } from './MentionSuggestions';

const { max } = COMMENT_LIMITS.body;
const COUNTER_FROM = max - 100;

/**
 * Writes a comment or, for hosts, an announcement. Its `ref` has `replyTo(handle)`.
 * @param {object} props
 * @param {'comment' | 'announcement'} [props.compose] Opens the keyboard, ready for that.
 * @param {string} [props.replyTo] A handle to start with.
 */
export function Composer({ activity, compose, replyTo, onSent, ref }) {
    const online = useOnline();
    const [announcing, setAnnouncing] = useState(compose === 'announcement');
    const { body, setBody, send, isSending, problem } = useComposer(activity.id, {
        startWith: replyTo ? `@${replyTo} ` : '',
        onSent() {
            setAnnouncing(false);
            onSent();
        },
    });
    const { typed, finish, address, inputProps } = useMentionInput(body, setBody);
    useImperativeHandle(ref, () => ({ replyTo: address }));

    const length = textLength(body);
    const isAnnouncement = announcing && Boolean(activity.myRole);
    const suggesting = online && typed !== undefined;
    const label = isAnnouncement ? 'Write an announcement' : 'Add a comment';
    return (
        <>
            {!online && <OfflineNotice />}
            {online && problem && <InlineNotice tone="error" message={problem} />}
            {suggesting && <MentionSuggestions typed={typed} onChoose={finish} />}
            {online && activity.myRole && !suggesting && (
                <SwitchRow
                    icon="megaphone-outline"
                    label="Send as announcement"
                    hint={
                        announcing ? 'Pins it, and notifies everyone going or waiting.' : undefined
                    }
                    value={announcing}
                    onChange={setAnnouncing}
                    style={styles.announce}
                />
            )}
            <View style={styles.row}>
                <TextBox
                    multiline
                    autoFocus={Boolean(compose)}
                    aria-label={label}
                    placeholder={label}
                    readOnly={!online}
                    invalid={length > max}
                    style={styles.pill}
                    inputStyle={styles.input}
                    {...inputProps}
                />
                <View style={styles.side}>
                    {length >= COUNTER_FROM && (
                        <AppText variant="tag" tone={length > max ? 'error' : 'quiet'}>
                            {`${length}/${max}`}
                        </AppText>
                    )}
                    <RoundIconButton
                        icon={isSending ? 'ellipsis-horizontal' : 'arrow-up'}
                        label="Send"
                        variant="filled"
                        aria-busy={isSending}
                        disabled={!online || length === 0 || isSending}
                        onPress={() => send({ isAnnouncement })}
                    />
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    announce: { paddingHorizontal: 0, marginTop: -spacing.sm, marginBottom: -spacing.xs },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    side: { alignItems: 'center', gap: spacing.xs },
    pill: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.lg,
        borderRadius: TOUCH_TARGET / 2,
    },
    input: {
        minHeight: TOUCH_TARGET,
        maxHeight: 124,
        // Grows with its text, as it does by itself on a phone.
        ...Platform.select({ web: { fieldSizing: 'content' } }),
    },
});
