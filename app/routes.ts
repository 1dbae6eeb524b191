import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ContactPrefill } from '@/core/logbook/ContactPrefill';

export type TabParamList = {
  Decode: undefined;
  Send: undefined;
  Learn: undefined;
  Logbook: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Recordings: undefined;
  SessionDetail: { sessionId: string };
  CallsignDetail: { callsign: string };
  ContactEditor: { contactId: string } | { prefill: ContactPrefill };
  Course: undefined;
  Lesson: { lessonNumber: number };
  CopyPractice: undefined;
  KeyPractice: undefined;
  Progress: undefined;
  LearningSettings: undefined;
  Alphabet: undefined;
  Glossary: undefined;
  Activations: undefined;
  Activation: { activationId: string };
  ActivationEditor: { activationId: string } | undefined;
  Countries: undefined;
  Macros: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

declare global {
  namespace ReactNavigation {
    // Declaration merging gives useNavigation() these routes in every layer.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
