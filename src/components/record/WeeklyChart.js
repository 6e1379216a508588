import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { fontSize } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const HEIGHT = 190;
// Room above the tallest bar for its number.
const HEADROOM = 1.15;

const formatMonday = (monday) =>
    parseISO(monday).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });

/** @param {{ weeks: { monday: string, count: number }[] }} props */
export function WeeklyChart({ weeks }) {
    const { colors, fonts } = useAppTheme();
    const [width, setWidth] = useState(0);
    const bars = weeks.map(({ monday, count }) => ({ week: formatMonday(monday), count }));
    const spoken = bars.map(({ week, count }) => `Week of ${week}: ${count}`).join('. ');
    const most = Math.max(1, ...weeks.map(({ count }) => count));

    return (
        <View
            style={styles.chart}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <BarChart
                    data={bars}
                    xKey="week"
                    yKey="count"
                    width={width}
                    height={HEIGHT}
                    yDomain={[0, most * HEADROOM]}
                    showValuesOnTopOfBars
                    showYAxisLabels={false}
                    showHorizontalGridLines={false}
                    accessibilityLabel={`Activities per week. ${spoken}`}
                    theme={{
                        background: colors.card,
                        plotBackground: colors.card,
                        axis: colors.border,
                        text: colors.text,
                        mutedText: colors.quiet,
                        series: [colors.brand],
                        typography: {
                            fontFamily: fonts.default.fontFamily,
                            axisLabelSize: fontSize.caption,
                        },
                    }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { height: HEIGHT },
});
