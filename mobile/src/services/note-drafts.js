import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './session';

/** Notes that are typed and not yet saved, by job id. They outlive the screen and the app. */
export const useNoteDrafts = create(
  persist(() => ({}), { name: 'note-drafts', storage: createJSONStorage(() => AsyncStorage) }),
);

export const keepNoteDraft = (jobId, text) => useNoteDrafts.setState({ [jobId]: text });

export const dropNoteDraft = (jobId) =>
  useNoteDrafts.setState(({ [jobId]: dropped, ...others }) => others, true);

onSignOut(() => useNoteDrafts.setState({}, true));
