import partition from 'lodash/partition';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Preset } from '../../domain/presets';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectActivePreset, selectIsPresetEdited } from '../../state/selectors/preferences';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { commonStyles } from '../../ui/commonStyles';
import { space } from '../../ui/theme';
import { PresetNameForm } from './PresetNameForm';

export function Presets(): ReactElement {
  const { t } = useLocalization();
  const { applyPreset, savePreset, updatePreset, renamePreset, deletePreset } = useActions();
  const presets = useAppState((state) => state.user.presets);
  const activePreset = useAppState(selectActivePreset);
  const isEdited = useAppState(selectIsPresetEdited);
  const [panel, setPanel] = useState<'save' | 'menu' | 'rename' | null>(null);
  const builtInName = t('weights.builtInName');
  const isLastPreset = presets.length === 1;
  const closePanel = (): void => setPanel(null);

  // An edited preset goes first, so that its Update and Save as new chips are in view.
  const [leadingPresets, trailingPresets] = partition(
    presets,
    (preset) => !isEdited || preset === activePreset,
  );

  function renderPresetChip(preset: Preset): ReactElement {
    const name = preset.name ?? builtInName;
    const isActive = preset === activePreset;
    return (
      <Chip
        key={preset.id}
        label={isActive && isEdited ? t('weights.edited', { name }) : name}
        isSelected={isActive}
        onPress={() => applyPreset(preset.id)}
      />
    );
  }

  function handleDelete(preset: Preset): void {
    deletePreset(preset.id);
    closePanel();
  }

  if (panel === 'save') {
    return (
      <PresetNameForm
        initialName=""
        onSubmit={(name) => savePreset({ name, builtInName })}
        onClose={closePanel}
      />
    );
  }
  if (panel === 'rename' && activePreset) {
    return (
      <PresetNameForm
        initialName={activePreset.name ?? builtInName}
        onSubmit={(name) => renamePreset(activePreset.id, { name, builtInName })}
        onClose={closePanel}
      />
    );
  }

  return (
    <View>
      <View style={styles.fullBleed}>
        <ChipScroller key={String(isEdited)}>
          {leadingPresets.map(renderPresetChip)}
          {activePreset && isEdited && (
            <Chip label={t('weights.update')} onPress={() => updatePreset(activePreset.id)} />
          )}
          <Chip
            icon={Plus}
            label={t(isEdited ? 'weights.saveAsNew' : 'common.save')}
            onPress={() => setPanel('save')}
          />
          {trailingPresets.map(renderPresetChip)}
          {activePreset && (
            <Chip
              icon={Ellipsis}
              accessibilityLabel={t('weights.manage')}
              isSelected={panel === 'menu'}
              onPress={() => setPanel(panel === 'menu' ? null : 'menu')}
            />
          )}
        </ChipScroller>
      </View>
      {panel === 'menu' && activePreset && (
        <View style={commonStyles.wrappingRow}>
          <Button variant="plain" label={t('weights.rename')} onPress={() => setPanel('rename')} />
          <Button
            variant="danger"
            label={t('common.delete')}
            isDisabled={isLastPreset}
            onPress={() => handleDelete(activePreset)}
          />
          {isLastPreset && (
            <AppText variant="caption" tone="muted" style={commonStyles.shrink}>
              {t('weights.lastPreset')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fullBleed: { marginHorizontal: -space.lg } });
