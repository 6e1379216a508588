import { PillButton } from './PillButton';
import { PillRow } from './PillRow';

/**
 * A filled and an outlined pill that settle one thing.
 * @param {object} props
 * @param {Record<string, string>} props.labels By verdict, the filled one first.
 * @param {string} props.subject Ends each pill's spoken label.
 * @param {object} props.write A `useWrite` that takes the verdict.
 */
export function VerdictPills({ labels, subject, write }) {
    return (
        <PillRow>
            {Object.entries(labels).map(([verdict, label], index) => (
                <PillButton
                    key={verdict}
                    small
                    grow
                    variant={index === 0 ? 'filled' : 'outlined'}
                    label={label}
                    spokenLabel={`${label} ${subject}`}
                    loading={write.isPending && write.variables === verdict}
                    disabled={write.isPending && write.variables !== verdict}
                    onPress={() => write.mutate(verdict)}
                />
            ))}
        </PillRow>
    );
}
