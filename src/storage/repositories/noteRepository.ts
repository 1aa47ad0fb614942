import type { Note } from '../../domain/types/history';
import type { SqlConnection } from '../database';
import { insertRows } from '../writeRows';

export function readNotes(
  connection: SqlConnection,
  plantId: string,
  limit: number
): Promise<Note[]> {
  return connection.getAllAsync<Note>(
    'SELECT * FROM notes WHERE plantId = ? ORDER BY id DESC LIMIT ?',
    [plantId, limit]
  );
}

export function insertNote(connection: SqlConnection, note: Omit<Note, 'id'>): Promise<void> {
  return insertRows(connection, 'notes', [note]);
}

export async function updateNoteText(
  connection: SqlConnection,
  noteId: number,
  text: string
): Promise<void> {
  await connection.runAsync('UPDATE notes SET text = ? WHERE id = ?', [text, noteId]);
}

export async function deleteNote(connection: SqlConnection, noteId: number): Promise<void> {
  await connection.runAsync('DELETE FROM notes WHERE id = ?', [noteId]);
}
