import { useState, type ReactElement } from 'react';
import type { ResortId } from '../../domain/resort';
import { MAX_NOTE_LENGTH } from '../../domain/userData';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { TextField } from '../../ui/TextField';

export function NoteCard({ resortId }: { resortId: ResortId }): ReactElement {
  const { t } = useLocalization();
  const { saveNote } = useActions();
  const note = useAppState((state) => state.user.notes[resortId] ?? '');
  const [isTooLong, setIsTooLong] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function handleChange(text: string): void {
    setIsTooLong(saveNote(resortId, text) === 'tooLong');
  }

  return (
    <Card>
      <TextField
        label={t('note.label')}
        placeholder={t('note.hint')}
        value={note}
        error={isTooLong ? t('note.tooLong', { max: MAX_NOTE_LENGTH }) : null}
        multiline
        onChangeText={handleChange}
      />
      {note !== '' && (
        <Button
          variant="danger"
          label={t('note.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('note.confirmDelete')}
          confirmLabel={t('common.delete')}
          onConfirm={() => handleChange('')}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
}
