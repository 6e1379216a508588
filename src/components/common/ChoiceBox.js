import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { FieldBox } from './FieldBox';
import { Icon } from './Icon';

/** The face of a field that opens a picker: the current choice, or else the placeholder. */
export function ChoiceBox({ icon, text, placeholder = 'Choose', ...rest }) {
    return (
        <FieldBox {...rest}>
            {icon && <Icon name={icon} size={18} tone="brand" />}
            <AppText tone={text ? 'text' : 'quiet'} numberOfLines={2} style={styles.text}>
                {text ?? placeholder}
            </AppText>
            <Icon name="chevron-down" size={16} tone="quiet" />
        </FieldBox>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
});
