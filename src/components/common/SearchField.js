import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { RoundIconButton } from './RoundIconButton';
import { TextBox } from './TextBox';

/**
 * A pill to search in. Pass `value` through `useDebounced` before asking the server.
 * @param {{ label: string, value: string, onChangeText: Function }} props
 */
export function SearchField({ label, value, onChangeText, style, ...rest }) {
    return (
        <TextBox
            aria-label={label}
            role="searchbox"
            placeholder={label}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            left={<Icon name="search" size={18} tone="quiet" />}
            right={
                value ? (
                    <RoundIconButton
                        icon="close-circle"
                        label="Clear search"
                        variant="quiet"
                        onPress={() => onChangeText('')}
                        style={styles.clear}
                    />
                ) : null
            }
            style={[styles.pill, style]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pill: { borderRadius: radius.pill },
    clear: { marginRight: -spacing.md },
});
