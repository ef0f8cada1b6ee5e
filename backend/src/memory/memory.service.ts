import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { OperationOf } from '../assistant/operations.js';
import { Clock } from '../common/clock.js';
import type { MemoryGroup } from '../common/enums.js';
import { normalizeText } from '../common/text.js';
import type { Database } from '../database/database.js';
import { memoryNotes } from '../database/schema/assistant.js';
import { containsSensitiveData } from '../privacy/contains-sensitive-data.js';
import type { RecordBatch } from '../sync/record-batch.js';
import { MAX_NOTE_COUNT } from './memory-limits.js';

export type MemoryOperation = OperationOf<'add_memory' | 'replace_memory' | 'remove_memory'>;

export interface MemoryNote {
  id: string;
  group: MemoryGroup;
  text: string;
}

export type MemoryOutcome =
  | { status: 'saved' | 'updated' | 'removed' | 'unchanged'; note: MemoryNote }
  | { status: 'refused' | 'full' | 'not_found' };

interface NoteFields {
  group: MemoryGroup;
  text: string;
  sourceMessageId: string | null;
}

function getComparisonKey(text: string): string {
  return normalizeText(text).replaceAll(/[\s\p{P}]/gu, '');
}

function findDuplicate(notes: MemoryNote[], text: string): MemoryNote | undefined {
  const key = getComparisonKey(text);
  return notes.find((note) => getComparisonKey(note.text) === key);
}

/** Every write to the memory passes through here, and so through the sensitive-data filter. */
@Injectable()
export class MemoryService {
  constructor(private readonly clock: Clock) {}

  /** Oldest first. */
  async listNotes(database: Database, userId: string): Promise<MemoryNote[]> {
    return database
      .select({ id: memoryNotes.id, group: memoryNotes.group, text: memoryNotes.text })
      .from(memoryNotes)
      .where(eq(memoryNotes.userId, userId))
      .orderBy(memoryNotes.updatedAt, memoryNotes.version);
  }

  /** Returns one outcome for each of `operations`, in order. */
  async applyOperations(
    batch: RecordBatch,
    operations: MemoryOperation[],
    sourceMessageId: string | null,
  ): Promise<MemoryOutcome[]> {
    const outcomes: MemoryOutcome[] = [];
    for (const operation of operations) {
      outcomes.push(await this.applyOperation(batch, operation, sourceMessageId));
    }
    return outcomes;
  }

  async addNote(batch: RecordBatch, fields: NoteFields): Promise<MemoryOutcome> {
    if (containsSensitiveData(fields.text)) {
      return { status: 'refused' };
    }
    const notes = await this.listNotes(batch.transaction, batch.userId);
    const duplicate = findDuplicate(notes, fields.text);
    if (duplicate) {
      return { status: 'unchanged', note: duplicate };
    }
    if (notes.length >= MAX_NOTE_COUNT) {
      return { status: 'full' };
    }
    const { id } = await batch.insert('memoryNotes', { ...fields, updatedAt: this.clock.now() });
    return { status: 'saved', note: { id, group: fields.group, text: fields.text } };
  }

  /** If the new text equals another note's, that other note is deleted. */
  async updateNote(
    batch: RecordBatch,
    noteId: string,
    fields: Partial<NoteFields>,
  ): Promise<MemoryOutcome> {
    const notes = await this.listNotes(batch.transaction, batch.userId);
    const current = notes.find(({ id }) => id === noteId);
    if (!current) {
      return { status: 'not_found' };
    }
    const { group = current.group, text = current.text, sourceMessageId } = fields;
    if (containsSensitiveData(text)) {
      return { status: 'refused' };
    }
    if (group === current.group && text === current.text) {
      return { status: 'unchanged', note: current };
    }
    const duplicate = findDuplicate(
      notes.filter((note) => note !== current),
      text,
    );
    await batch.delete('memoryNotes', duplicate ? [duplicate.id] : []);
    const updatedAt = this.clock.now();
    await batch.update('memoryNotes', noteId, { group, text, sourceMessageId, updatedAt });
    return { status: 'updated', note: { id: noteId, group, text } };
  }

  async removeNote(batch: RecordBatch, noteId: string): Promise<MemoryOutcome> {
    const notes = await this.listNotes(batch.transaction, batch.userId);
    const note = notes.find(({ id }) => id === noteId);
    if (!note) {
      return { status: 'not_found' };
    }
    await batch.delete('memoryNotes', [noteId]);
    return { status: 'removed', note };
  }

  private applyOperation(
    batch: RecordBatch,
    operation: MemoryOperation,
    sourceMessageId: string | null,
  ): Promise<MemoryOutcome> {
    switch (operation.operation) {
      case 'add_memory':
        return this.addNote(batch, {
          group: operation.group,
          text: operation.text,
          sourceMessageId,
        });
      case 'replace_memory':
        return this.updateNote(batch, operation.noteId, { text: operation.text, sourceMessageId });
      case 'remove_memory':
        return this.removeNote(batch, operation.noteId);
    }
  }
}
