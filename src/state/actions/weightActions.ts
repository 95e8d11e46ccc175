import type { Row } from 'tinybase/store';
import { getNextPresetId, parsePresetName, type PresetNameResult } from '../../domain/presets';
import type { Factor, Weights } from '../../domain/weights';
import { selectWeights } from '../selectors/preferences';
import { removeAddressOverride } from './addressActions';
import type { ActionContext } from './context';

/** `builtInName` is the built-in preset's name in the current language. */
type NameInput = { name: string; builtInName: string };

export type WeightActions = {
  setWeight: (factor: Factor, weight: number) => void;
  applyPreset: (presetId: string) => void;
  /** Saves the working weights as a new preset and activates it. */
  savePreset: (input: NameInput) => PresetNameResult;
  /** Overwrites a preset with the working weights. */
  updatePreset: (presetId: string) => void;
  renamePreset: (presetId: string, input: NameInput) => PresetNameResult;
  /** Has no effect on the last preset. */
  deletePreset: (presetId: string) => void;
};

export function createWeightActions({ appStore, userStore }: ActionContext): WeightActions {
  function setWeights(weights: Weights): void {
    userStore.setPreference('weights', weights);
    removeAddressOverride(appStore, 'weights');
  }

  function activatePreset(presetId: string, weights: Weights): void {
    userStore.update(() => {
      userStore.setPreference('settings', { activePresetId: presetId });
      setWeights(weights);
    });
  }

  function changePreset(presetId: string, cells: Row): void {
    userStore.update((store) => {
      // Another tab may have deleted the preset.
      if (store.hasRow('presets', presetId)) store.setPartialRow('presets', presetId, cells);
    });
  }

  function parseName({ name, builtInName }: NameInput, presetId: string | null): PresetNameResult {
    const otherPresets = appStore.getState().user.presets.filter(({ id }) => id !== presetId);
    return parsePresetName(
      name,
      otherPresets.map((preset) => preset.name ?? builtInName),
    );
  }

  return {
    setWeight(factor, weight) {
      setWeights({ ...selectWeights(appStore.getState()), [factor]: weight });
    },
    applyPreset(presetId) {
      const preset = appStore.getState().user.presets.find(({ id }) => id === presetId);
      if (preset) activatePreset(preset.id, preset.weights);
    },
    savePreset(input) {
      const result = parseName(input, null);
      if (result.kind !== 'valid') return result;
      const weights = selectWeights(appStore.getState());
      const presetId = getNextPresetId(appStore.getState().user.presets);
      userStore.update((store) => {
        store.setRow('presets', presetId, { name: { text: result.name }, weights });
        activatePreset(presetId, weights);
      });
      return result;
    },
    updatePreset(presetId) {
      const weights = selectWeights(appStore.getState());
      changePreset(presetId, { weights });
    },
    renamePreset(presetId, input) {
      const result = parseName(input, presetId);
      if (result.kind === 'valid') changePreset(presetId, { name: { text: result.name } });
      return result;
    },
    deletePreset(presetId) {
      const { presets, settings } = appStore.getState().user;
      const successor = presets.find(({ id }) => id !== presetId);
      if (!successor) return;
      userStore.update((store) => {
        store.delRow('presets', presetId);
        if (settings.activePresetId === presetId) activatePreset(successor.id, successor.weights);
      });
    },
  };
}
