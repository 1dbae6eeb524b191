import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useFileNavigation } from '@/hooks/recordings/useFileNavigation';
import { useStores } from '@/hooks/useStores';

import type { RootStackParamList } from './routes';
import { AboutScreen } from './screens/AboutScreen';
import { ActivationEditorScreen } from './screens/ActivationEditorScreen';
import { ActivationScreen } from './screens/ActivationScreen';
import { ActivationsScreen } from './screens/ActivationsScreen';
import { CallsignDetailScreen } from './screens/CallsignDetailScreen';
import { ContactEditorScreen } from './screens/ContactEditorScreen';
import { CountriesScreen } from './screens/CountriesScreen';
import { GlossaryScreen } from './screens/GlossaryScreen';
import { AlphabetScreen } from './screens/learning/AlphabetScreen';
import { CopyPracticeScreen } from './screens/learning/CopyPracticeScreen';
import { CourseScreen } from './screens/learning/CourseScreen';
import { KeyPracticeScreen } from './screens/learning/KeyPracticeScreen';
import { LearningSettingsScreen } from './screens/learning/LearningSettingsScreen';
import { LessonScreen } from './screens/learning/LessonScreen';
import { ProgressScreen } from './screens/learning/ProgressScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { MacrosScreen } from './screens/MacrosScreen';
import { RecordingsScreen } from './screens/RecordingsScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  useFileNavigation(useStores().incomingFile);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Recordings" component={RecordingsScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="CallsignDetail" component={CallsignDetailScreen} />
      <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
      <Stack.Screen name="Countries" component={CountriesScreen} />
      <Stack.Screen name="Activations" component={ActivationsScreen} />
      <Stack.Screen name="Activation" component={ActivationScreen} />
      <Stack.Screen
        name="ActivationEditor"
        component={ActivationEditorScreen}
      />
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen name="Lesson" component={LessonScreen} />
      <Stack.Screen name="CopyPractice" component={CopyPracticeScreen} />
      <Stack.Screen
        name="KeyPractice"
        component={KeyPracticeScreen}
        // A thumb that rolls on the left paddle must not leave the screen.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen
        name="LearningSettings"
        component={LearningSettingsScreen}
      />
      <Stack.Screen name="Alphabet" component={AlphabetScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="Macros" component={MacrosScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
