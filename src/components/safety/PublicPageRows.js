import { useToast } from '../../hooks/useToast';
import { openPublicPage } from '../../services/privacy';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';

const PUBLIC_PAGES = [
    { url: '/rules', label: 'Community rules', icon: 'heart-outline' },
    { url: '/privacy', label: 'What Turnout stores', icon: 'lock-closed-outline' },
    { url: '/contact', label: 'Contact us', icon: 'mail-outline' },
];

export function PublicPageRows() {
    const toast = useToast();
    return PUBLIC_PAGES.map(({ url, ...row }) => (
        <MenuRow
            key={url}
            {...row}
            role="link"
            right={<Icon name="open-outline" size={18} tone="quiet" />}
            onPress={() => openPublicPage(url).catch(() => toast("Couldn't open a browser"))}
        />
    ));
}
