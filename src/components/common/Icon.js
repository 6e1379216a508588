import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useAppTheme } from '../../hooks/useAppTheme';

/**
 * A decorative icon, hidden from screen readers.
 * @param {object} props
 * @param {string} props.name An Ionicons name, or else one from MaterialCommunityIcons.
 * @param {string} [props.tone] A theme colour by name; `color` overrides it.
 */
export function Icon({ name, size = 20, tone = 'text', color, style }) {
    const { colors } = useAppTheme();
    const IconSet = name in Ionicons.glyphMap ? Ionicons : MaterialCommunityIcons;
    return (
        <IconSet aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
    );
}
