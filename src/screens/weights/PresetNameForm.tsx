import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PRESET_NAME_LENGTH, type PresetNameResult } from '../../domain/presets';
import { useLocalization } from '../../i18n/localization';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';

type PresetNameFormProps = {
  initialName: string;
  onSubmit: (name: string) => PresetNameResult;
  onClose: () => void;
};

export function PresetNameForm({
  initialName,
  onSubmit,
  onClose,
}: PresetNameFormProps): ReactElement {
  const { t } = useLocalization();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function handleSubmit(): void {
    const result = onSubmit(name);
    if (result.kind === 'valid') onClose();
    else setError(t(`weights.nameError.${result.kind}`, { max: MAX_PRESET_NAME_LENGTH }));
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('weights.nameLabel')}
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
      <View style={styles.actions}>
        <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
        <Button variant="primary" label={t('common.save')} onPress={handleSubmit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
