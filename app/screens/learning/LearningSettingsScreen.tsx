import { Divider } from '@/components/Divider';
import { PlayButton } from '@/components/learning/PlayButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { SettingRow } from '@/components/SettingRow';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/SwitchRow';
import { SEND_TONE_HZ_RANGE, SEND_WPM_RANGE } from '@/constants/limits';
import {
  getOverallWpm,
  type IambicMode,
} from '@/core/learning/learningSettings';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import { usePlayer } from '@/hooks/learning/usePlayer';

const SAMPLE_TEXT = 'PARIS';

const MODE_OPTIONS: SegmentOption<IambicMode>[] = [
  { value: 'A', label: 'Mode A' },
  { value: 'B', label: 'Mode B' },
];
const MODE_DESCRIPTIONS: Record<IambicMode, string> = {
  A: 'Letting go of a squeeze ends the letter',
  B: 'Letting go of a squeeze adds one more element',
};

export function LearningSettingsScreen() {
  const player = usePlayer();
  const [settings, updateSettings] = useLearningSettings();

  return (
    <Screen title="Learn options" isScrollable>
      <Section title="Sound, in Learn only">
        <SliderRow
          title="Character speed"
          description="From 18 WPM you hear a rhythm, and cannot count"
          range={SEND_WPM_RANGE}
          value={settings.characterWpm}
          valueText={`${settings.characterWpm} WPM`}
          onChange={(characterWpm) => updateSettings({ characterWpm })}
        />
        <SliderRow
          title="Overall speed"
          description="Farnsworth gaps give you time to think"
          range={SEND_WPM_RANGE}
          value={getOverallWpm(settings)}
          valueText={`${getOverallWpm(settings)} WPM`}
          onChange={(overallWpm) =>
            updateSettings({
              overallWpm,
              characterWpm: Math.max(overallWpm, settings.characterWpm),
            })
          }
        />
        <SliderRow
          title="Pitch"
          range={SEND_TONE_HZ_RANGE}
          value={settings.toneHz}
          valueText={`${settings.toneHz} Hz`}
          onChange={(toneHz) => updateSettings({ toneHz })}
        />
        <PlayButton
          player={player}
          soundId={SAMPLE_TEXT}
          label="Hear a sample"
          size="small"
          onPress={() => player.getState().playText(SAMPLE_TEXT)}
        />
      </Section>
      <Section title="Paddles">
        <SliderRow
          title="Keyer speed"
          range={SEND_WPM_RANGE}
          value={settings.keyerWpm}
          valueText={`${settings.keyerWpm} WPM`}
          onChange={(keyerWpm) => updateSettings({ keyerWpm })}
        />
        <SettingRow
          title="Iambic mode"
          description={MODE_DESCRIPTIONS[settings.iambicMode]}
        />
        <SegmentedControl
          label="Iambic mode"
          options={MODE_OPTIONS}
          value={settings.iambicMode}
          onChange={(iambicMode) => updateSettings({ iambicMode })}
        />
        <Divider />
        <SwitchRow
          title="Reverse paddles"
          description="Puts dahs on the left"
          value={settings.arePaddlesReversed}
          onChange={(arePaddlesReversed) =>
            updateSettings({ arePaddlesReversed })
          }
        />
      </Section>
      <Section title="Practice texts">
        <SwitchRow
          title="Follow my lessons"
          description="After your first lesson, uses only the characters that you have learned"
          value={settings.usesLearnedSymbolsOnly}
          onChange={(usesLearnedSymbolsOnly) =>
            updateSettings({ usesLearnedSymbolsOnly })
          }
        />
      </Section>
    </Screen>
  );
}
