import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/learning/WithProgress';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import type { HistoryInterval, Progress } from '@/core/learning/Progress';
import { findWeakSkills, summarizeAnswers } from '@/core/learning/skills';
import { usePlayer } from '@/hooks/learning/usePlayer';
import { useStores } from '@/hooks/useStores';
import {
  createHistoryQuery,
  resetProgress,
} from '@/store/learning/progressActions';

import { HistoryCharts } from './HistoryCharts';
import { SkillRow } from './SkillRow';

const MAX_WEAK_SKILL_COUNT = 8;

const INTERVAL_OPTIONS: SegmentOption<HistoryInterval>[] = [
  { value: 'exercise', label: 'By exercise' },
  { value: 'day', label: 'By day' },
];

export function ProgressView({ progress }: { progress: Progress }) {
  const stores = useStores();
  const player = usePlayer();
  const [interval, selectInterval] = useState<HistoryInterval>('exercise');
  const history = useQuery({
    ...createHistoryQuery(stores, interval),
    placeholderData: keepPreviousData,
  });
  const weakSkills = findWeakSkills(summarizeAnswers(progress.answers));

  if (progress.answers.length === 0) {
    return <EmptyProgress />;
  }
  if (!history.data) {
    return <PendingScreen title="Progress" query={history} />;
  }
  return (
    <Screen title="Progress" isScrollable>
      <Card glow="accent">
        {history.data.length > 0 ? (
          <>
            <SegmentedControl
              label="Chart points"
              options={INTERVAL_OPTIONS}
              value={interval}
              onChange={selectInterval}
            />
            <HistoryCharts points={history.data} interval={interval} />
          </>
        ) : (
          <AppText color="textMuted">
            Finish a lesson, or check a practice text, to start the chart.
          </AppText>
        )}
      </Card>
      <Section title="Weak characters">
        {weakSkills.slice(0, MAX_WEAK_SKILL_COUNT).map((skill) => (
          <SkillRow key={skill.symbol} skill={skill} player={player} />
        ))}
        <AppText variant="caption" color="textMuted">
          {weakSkills.length === 0
            ? 'None at the moment. Characters that you miss, or are slow on, appear here.'
            : 'Tap one to hear it. Lessons and practice bring these up more often.'}
        </AppText>
      </Section>
      <Button
        label="Reset progress"
        variant="outline"
        color="error"
        onPress={() => resetProgress(stores)}
      />
    </Screen>
  );
}

function EmptyProgress() {
  const navigation = useNavigation();
  return (
    <Screen title="Progress">
      <EmptyState
        icon="trending-up-outline"
        title="No progress yet"
        message="Your accuracy, speed and weak characters appear here after your first lesson."
      >
        <Button
          label="Start lesson 1"
          onPress={() => navigation.navigate('Lesson', { lessonNumber: 1 })}
        />
      </EmptyState>
    </Screen>
  );
}
