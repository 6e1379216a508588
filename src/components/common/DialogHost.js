import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radius, spacing } from '../../constants/theme';
import { useOpenQuestion } from '../../hooks/useConfirm';
import { useFrontLayer } from '../../hooks/useFrontLayer';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

// A browser would leave the keyboard's focus on the page behind the dialog.
const takeFocus = Platform.select({ web: (element) => element?.focus() });

/** Draws the open question, if `layer` is the one in front. The app's own layer has no name. */
export function DialogHost({ layer }) {
    const question = useOpenQuestion();
    const frontLayer = useFrontLayer();
    if (!question || layer !== frontLayer) return null;

    const {
        title,
        message,
        confirmLabel = 'OK',
        cancelLabel = 'Cancel',
        danger,
        answer,
    } = question;
    const choices = question.choices ?? [{ value: true, label: confirmLabel }];
    const usualVariant = choices.length > 1 ? 'tinted' : 'filled';
    return (
        <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
            <ScrollView
                role="alertdialog"
                aria-modal
                aria-label={title}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
            >
                <AppText role="heading" aria-level={2} variant="title" center>
                    {title}
                </AppText>
                {message ? (
                    <AppText tone="quiet" center>
                        {message}
                    </AppText>
                ) : null}
                <View style={styles.choices}>
                    {choices.map((choice) => (
                        <PillButton
                            key={choice.label}
                            label={choice.label}
                            variant={(choice.danger ?? danger) ? 'danger' : usualVariant}
                            onPress={() => answer(choice.value)}
                        />
                    ))}
                    <PillButton
                        ref={takeFocus}
                        label={cancelLabel}
                        variant="neutral"
                        onPress={() => answer(false)}
                    />
                </View>
            </ScrollView>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: {
        width: '86%',
        maxWidth: 360,
        maxHeight: '90%',
        alignSelf: 'center',
        marginHorizontal: 0,
        borderRadius: radius.sheet,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
    choices: { gap: spacing.sm, marginTop: spacing.md },
});
