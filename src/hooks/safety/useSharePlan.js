import { describePlan } from '../../utils/describePlan';
import { useShareText } from '../useShareText';

/** Gives `sharePlan(activity)`, which tells a contact what, where, when and until when. */
export function useSharePlan() {
    const shareText = useShareText();
    return (activity) => shareText(describePlan(activity));
}
