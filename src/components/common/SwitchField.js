import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SwitchRow } from './SwitchRow';

/** A SwitchRow as a form's field. */
export function SwitchField({ control, name, ...rest }) {
    const { field } = useController({ control, name });
    return (
        <SwitchRow
            value={Boolean(field.value)}
            onChange={field.onChange}
            style={styles.field}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    field: { paddingHorizontal: 0 },
});
