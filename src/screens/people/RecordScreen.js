import { StyleSheet } from 'react-native';
import { EmptyNotice } from '../../components/common/EmptyNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { RecordSections } from '../../components/record/RecordSections';
import { useRecord } from '../../hooks/people/useProfile';

export function RecordScreen({ navigation }) {
    const query = useRecord();
    const browse = () => navigation.popTo('Tabs', { screen: 'Feed' });
    return (
        <Screen title="My record">
            <QueryView scroll query={query} contentStyle={styles.content}>
                {(record) =>
                    record.activityCount > 0 ? (
                        <RecordSections record={record} />
                    ) : (
                        <EmptyNotice
                            icon="bar-chart-outline"
                            title="Nothing on your record yet"
                            message="After your first activity, your weeks, sports and regular partners show up here."
                            action={{ label: 'Find an activity', onPress: browse }}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
