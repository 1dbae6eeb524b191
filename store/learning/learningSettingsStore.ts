import {
  parseLearningSettings,
  type LearningSettings,
} from '@/core/learning/learningSettings';
import {
  loadLearningSettings,
  saveLearningSettings,
} from '@/services/learning/learningSettingsRepository';
import type { KeyValueStorage } from '@/services/system/facilities';
import {
  createPersistedSettings,
  type PersistedSettings,
} from '@/store/createPersistedSettings';
import type { NoticeStore } from '@/store/noticeStore';

export type LearningSettingsStore = PersistedSettings<LearningSettings>;

export function createLearningSettingsStore(
  storage: KeyValueStorage,
  notices: NoticeStore,
): Promise<LearningSettingsStore> {
  return createPersistedSettings(
    {
      defaults: parseLearningSettings({}),
      load: () => loadLearningSettings(storage),
      save: (values) => saveLearningSettings(storage, values),
    },
    notices,
  );
}
