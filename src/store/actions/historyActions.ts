import { applyLeafLog } from '../../domain/applyLeafLog';
import { normalizeText } from '../../domain/textInput';
import type { LeafCondition, PlantHistory } from '../../domain/types/history';
import { updatePlants } from '../../domain/updatePlants';
import type { SqlConnection } from '../../storage/database';
import { readLeafLogs } from '../../storage/repositories/leafLogRepository';
import { readLatestNonZeroMinutes } from '../../storage/repositories/moveRepository';
import {
  deleteNote,
  insertNote,
  readNotes,
  updateNoteText,
} from '../../storage/repositories/noteRepository';
import { readStageEvents } from '../../storage/repositories/stageEventRepository';
import type { ActionContext } from '../createActionContext';
import { assertPlantsEditable, assertPro } from '../refusals';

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
  const { store, runAction, commitUpdate } = context;
  const { database, clock } = context.services;

  function readHistory(plantId: string, limit = NO_LIMIT): Promise<PlantHistory> {
    return database.runExclusive(async (connection) => ({
      leafLogs: await readLeafLogs(connection, plantId, limit),
      notes: await readNotes(connection, plantId, limit),
      stageEvents: await readStageEvents(connection, plantId, limit),
    }));
  }

  function addLeafLog(plantId: string, condition: LeafCondition, note: string): Promise<boolean> {
    return runAction(async (garden, now) => {
      assertPro(garden);
      assertPlantsEditable(garden, new Set([plantId]));
      const latestMinutes = await database.runExclusive((connection) =>
        readLatestNonZeroMinutes(connection, plantId)
      );
      const leafLog = { plantId, date: garden.today, condition, note: normalizeText(note) || null };
      await commitUpdate(
        updatePlants(garden, now, (state) =>
          state.plant.id === plantId
            ? applyLeafLog(state, leafLog, latestMinutes)
            : { state, history: [] }
        )
      );
    });
  }

  function runNoteAction(
    writeNote: (connection: SqlConnection) => Promise<void>
  ): Promise<boolean> {
    return runAction(async (garden) => {
      assertPro(garden);
      await database.runTransaction(writeNote);
      store.setState((state) => ({ historyVersion: state.historyVersion + 1 }));
    });
  }

  return {
    readHistory,
    addLeafLog,
    addNote: (plantId, text) =>
      runNoteAction((connection) =>
        insertNote(connection, { plantId, createdAt: clock.getNow(), text: normalizeText(text) })
      ),
    editNote: (noteId, text) =>
      runNoteAction((connection) => updateNoteText(connection, noteId, normalizeText(text))),
    deleteNote: (noteId) => runNoteAction((connection) => deleteNote(connection, noteId)),
  };
}
