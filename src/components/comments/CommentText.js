import { splitMentions } from '@turnout/rules/mentions.js';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { AppText } from '../common/AppText';

/** A comment's text, with the mentions that the server resolved as links. */
export function CommentText({ comment: { body, mentions, mentionHandles } }) {
    const openProfile = useOpenProfile();
    return (
        <AppText>
            {splitMentions(body).map(({ text, handle }, index) => {
                const id = mentions[mentionHandles.indexOf(handle)];
                if (!id) return text;
                return (
                    <AppText
                        key={index}
                        role="link"
                        variant="strong"
                        tone="onTint"
                        onPress={() => openProfile({ id })}
                    >
                        {text}
                    </AppText>
                );
            })}
        </AppText>
    );
}
