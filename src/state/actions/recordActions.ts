import type { ResortId } from '../../domain/resort';
import { countCodePoints } from '../../domain/text';
import { MAX_COMPARED_COUNT, MAX_NOTE_LENGTH } from '../../domain/userData';
import { selectHeldPasses } from '../selectors/preferences';
import { selectShortlistIds } from '../selectors/resorts';
import type { ActionContext } from './context';

export type RecordActions = {
  toggleFavourite: (resortId: ResortId) => void;
  toggleHeldPass: (passId: string) => void;
  toggleShortlisted: (resortId: ResortId) => 'added' | 'removed' | 'full';
  /** An empty `text` deletes the note. */
  saveNote: (resortId: ResortId, text: string) => 'saved' | 'tooLong';
};

export function createRecordActions({ ports, appStore, userStore }: ActionContext): RecordActions {
  return {
    toggleFavourite: (resortId) => userStore.toggleId('favourites', resortId),
    toggleHeldPass(passId) {
      userStore.toggleId('heldPasses', passId);
      const holdsNoPass = selectHeldPasses(appStore.getState()).length === 0;
      if (holdsNoPass) userStore.setPreference('filters', { passesOnly: false });
    },
    toggleShortlisted(resortId) {
      const shortlistIds = selectShortlistIds(appStore.getState());
      const wasShortlisted = shortlistIds.includes(resortId);
      if (!wasShortlisted && shortlistIds.length >= MAX_COMPARED_COUNT) return 'full';
      userStore.toggleId('shortlist', resortId);
      return wasShortlisted ? 'removed' : 'added';
    },
    saveNote(resortId, text) {
      if (countCodePoints(text) > MAX_NOTE_LENGTH) return 'tooLong';
      const updatedAt = new Date(ports.clock.getNowMs()).toISOString();
      userStore.update((store) => {
        if (text === '') store.delRow('notes', resortId);
        else store.setRow('notes', resortId, { body: { text }, updatedAt });
      });
      return 'saved';
    },
  };
}
