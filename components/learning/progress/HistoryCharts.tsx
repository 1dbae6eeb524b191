import { DateTime } from 'luxon';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatResponseTime } from '@/components/learning/formatResponseTime';
import { getPercent, PASS_PERCENT } from '@/core/learning/course';
import type { HistoryInterval, HistoryPoint } from '@/core/learning/Progress';
import { formatCount } from '@/core/text/formatCount';

import { LineChart } from './LineChart';

interface HistoryChartsProps {
  /** Not empty. */
  points: HistoryPoint[];
  interval: HistoryInterval;
}

export function HistoryCharts({ points, interval }: HistoryChartsProps) {
  const dates = [points[0], points[points.length - 1]].map((point) =>
    DateTime.fromMillis(point.completedAtMs, { locale: 'en' }).toFormat(
      'd MMM',
    ),
  );
  return (
    <>
      <LineChart
        title="Accuracy"
        color="accent"
        values={points.map(getPercent)}
        axisStep={25}
        target={PASS_PERCENT}
        formatValue={(percent) => `${percent} %`}
      />
      <LineChart
        title="Overall speed"
        color="gold"
        values={points.map(({ overallWpm }) => overallWpm)}
        axisStep={4}
        formatValue={(wpm) => `${Math.round(wpm)} WPM`}
      />
      <LineChart
        title="Answer time in lessons"
        color="textSecondary"
        values={points.map(({ responseMs }) => responseMs)}
        axisStep={1000}
        formatValue={formatResponseTime}
      />
      <AppText variant="caption" color="textMuted" style={styles.period}>
        {formatCount(points.length, interval)},{' '}
        {[...new Set(dates)].join(' to ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  period: { textAlign: 'center' },
});
