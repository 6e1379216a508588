import { useState } from 'react';
import { ReportForm } from '../../components/safety/ReportForm';
import { ReportSent } from '../../components/safety/ReportSent';
import { REPORT_TARGETS } from '../../constants/reports';

/**
 * Takes `{ targetType, targetId, name }`. A host or author in `person` can be blocked afterwards,
 * and `isBlocked` says that a reported person already is.
 */
export function ReportScreen({ route: { params: target } }) {
    const [isSent, setSent] = useState(false);
    const title = `Report ${REPORT_TARGETS[target.targetType].noun}`;

    if (isSent) return <ReportSent title={title} target={target} />;
    return <ReportForm title={title} target={target} onSent={() => setSent(true)} />;
}
