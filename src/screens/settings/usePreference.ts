import { preferencesChanged } from '../../store/slices/preferencesSlice';
import type { Preferences } from '../../types/user.types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

/** Returns one stored preference and its setter. */
export const usePreference = <Key extends keyof Preferences>(key: Key) => {
  const dispatch = useAppDispatch();
  const value = useAppSelector(
    (state): Preferences[Key] => state.preferences[key],
  );
  const setValue = (nextValue: Preferences[Key]) => {
    dispatch(preferencesChanged({ [key]: nextValue }));
  };
  return [value, setValue] as const;
};
