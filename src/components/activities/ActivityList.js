import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../utils/times';
import { AppText } from '../common/AppText';
import { PagedList } from '../common/PagedList';
import { ActivityCard } from './ActivityCard';

/** A PagedList of activities in order of start, as cards under day headings. */
export function ActivityList({ list, ...rest }) {
    const today = useToday();

    function renderItem({ item, index }) {
        const opensDay = index === 0 || !isSameDay(item.startAt, list.items[index - 1].startAt);
        return (
            <>
                {opensDay && (
                    <AppText
                        role="heading"
                        aria-level={2}
                        variant="strong"
                        style={[styles.day, index > 0 && styles.laterDay]}
                    >
                        {formatDay(item.startAt, today)}
                    </AppText>
                )}
                <ActivityCard activity={item} hideDay />
            </>
        );
    }

    return <PagedList list={list} renderItem={renderItem} initialNumToRender={5} {...rest} />;
}

const styles = StyleSheet.create({
    day: { marginBottom: spacing.sm, fontWeight: '700' },
    laterDay: { marginTop: spacing.sm },
});
