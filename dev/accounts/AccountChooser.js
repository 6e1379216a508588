import { PersonRow } from '../../src/components/common/PersonRow';
import { PillButton } from '../../src/components/common/PillButton';
import { Sheet } from '../../src/components/common/Sheet';

/** Answers with the chosen account's subject, a new subject, or null when it is closed. */
export function AccountChooser({ accounts, onAnswer }) {
    return (
        <Sheet
            visible
            flush
            title="Choose a test account"
            onClose={() => onAnswer(null)}
            footer={
                <PillButton
                    wide
                    label="Use a new account"
                    icon="person-add-outline"
                    onPress={() => onAnswer(`new-${Date.now()}-${Math.random()}`)}
                />
            }
        >
            {accounts.map((account) => (
                <PersonRow
                    key={account.id}
                    person={account}
                    onPress={() => onAnswer(account.subject)}
                />
            ))}
        </Sheet>
    );
}
