import { Body, Controller, Delete, Param, Patch, Post } from '@nestjs/common';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { idSchema } from '../common/field-schemas.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { MemoryEditorService } from './memory-editor.service.js';
import {
  createMemoryNoteSchema,
  memoryChangesSchema,
  updateMemoryNoteSchema,
  type CreateMemoryNoteRequest,
  type MemoryChangesResponse,
  type UpdateMemoryNoteRequest,
} from './memory.dto.js';

@Controller('memory-notes')
export class MemoryController {
  constructor(private readonly editorService: MemoryEditorService) {}

  @Post()
  @JsonResponse(memoryChangesSchema)
  createNote(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: createMemoryNoteSchema }) request: CreateMemoryNoteRequest,
  ): Promise<MemoryChangesResponse> {
    return this.editorService.createNote(user.id, request);
  }

  @Patch(':id')
  @JsonResponse(memoryChangesSchema)
  updateNote(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) noteId: string,
    @Body({ schema: updateMemoryNoteSchema }) request: UpdateMemoryNoteRequest,
  ): Promise<MemoryChangesResponse> {
    return this.editorService.updateNote(user.id, noteId, request);
  }

  @Delete(':id')
  @JsonResponse(memoryChangesSchema)
  deleteNote(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) noteId: string,
  ): Promise<MemoryChangesResponse> {
    return this.editorService.deleteNote(user.id, noteId);
  }
}
