import { LinearGradient } from 'expo-linear-gradient';
import { useAppTheme } from '../../hooks/useAppTheme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 0 };

/** A view filled with the pink gradient. It runs sideways, so that stacked ones join unseen. */
export function BrandGradient(props) {
    const { colors } = useAppTheme();
    return <LinearGradient colors={colors.gradient} start={START} end={END} {...props} />;
}
