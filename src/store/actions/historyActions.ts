import { applyLeafLog } from '../../domain/applyLeafLog';
import { normalizeText } from '../../domain/textInput';
import type { LeafCondition, PlantHistory } from '../../domain/types/history';
import type { SqlConnection } from '../../storage/database';
import { readLeafLogs } from '../../storage/repositories/leafLogRepository';
import { readRecoveryBaseMinutes } from '../../storage/repositories/moveRepository';
import {
  deleteNote,
  insertNote,
  readNotes,
  updateNoteText,
} from '../../storage/repositories/noteRepository';
import { readStageEvents } from '../../storage/repositories/stageEventRepository';
import type { ActionContext } from '../createActionContext';
import { deduplicateCalls } from '../deduplicateCalls';
import { assertPlantsEditable } from '../refusals';

// SQLite reads a negative LIMIT as no limit.
const NO_LIMIT = -1;

export interface HistoryActions {
  /** Reads at most limit rows of each list. Rejects when the read fails. */
  readHistory(plantId: string, limit?: number): Promise<PlantHistory>;
  addLeafLog(plantId: string, condition: LeafCondition, note: string): Promise<boolean>;
  addNote(plantId: string, text: string): Promise<boolean>;
  editNote(noteId: number, text: string): Promise<boolean>;
  deleteNote(noteId: number): Promise<boolean>;
}

export function createHistoryActions(context: ActionContext): HistoryActions {
  const { store, runProAction, commitPlants } = context;
  const { database } = context.services;

  function readHistory(plantId: string, limit = NO_LIMIT): Promise<PlantHistory> {
    return database.runExclusive(async (connection) => ({
      leafLogs: await readLeafLogs(connection, plantId, limit),
      notes: await readNotes(connection, plantId, limit),
      stageEvents: await readStageEvents(connection, plantId, limit),
    }));
  }

  function addLeafLog(plantId: string, condition: LeafCondition, note: string): Promise<boolean> {
    return runProAction(async (garden) => {
      const baseMinutes = await database.runExclusive((connection) =>
        readRecoveryBaseMinutes(connection, plantId)
      );
      const leafLog = { plantId, date: garden.today, condition, note: normalizeText(note) || null };
      await commitPlants([plantId], (state) => applyLeafLog(state, leafLog, baseMinutes));
    });
  }

  async function commitNote(
    writeNote: (connection: SqlConnection) => Promise<void>
  ): Promise<void> {
    await database.runTransaction(writeNote);
    store.setState((state) => ({ historyVersion: state.historyVersion + 1 }));
  }

  function addNote(plantId: string, text: string): Promise<boolean> {
    return runProAction((garden, now) => {
      assertPlantsEditable(garden, new Set([plantId]));
      const note = { plantId, createdAt: now, text: normalizeText(text) };
      return commitNote((connection) => insertNote(connection, note));
    });
  }

  return {
    readHistory,
    addLeafLog: deduplicateCalls(addLeafLog),
    addNote: deduplicateCalls(addNote),
    editNote: (noteId, text) =>
      runProAction(() =>
        commitNote((connection) => updateNoteText(connection, noteId, normalizeText(text)))
      ),
    deleteNote: (noteId) =>
      runProAction(() => commitNote((connection) => deleteNote(connection, noteId))),
  };
}
