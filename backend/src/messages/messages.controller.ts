import { Body, Controller, Param, Post } from '@nestjs/common';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { RateLimited } from '../auth/rate-limited.decorator.js';
import { idSchema } from '../common/field-schemas.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import {
  messageRequestSchema,
  messageResponseSchema,
  type MessageRequest,
  type MessageResponse,
} from './messages.dto.js';
import { MessagesService } from './messages.service.js';
import { UndoService } from './undo.service.js';

@Controller('messages')
export class MessagesController {
  constructor(
    private readonly messagesService: MessagesService,
    private readonly undoService: UndoService,
  ) {}

  @Post()
  @RateLimited()
  @JsonResponse(messageResponseSchema)
  sendMessage(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: messageRequestSchema }) request: MessageRequest,
  ): Promise<MessageResponse> {
    return this.messagesService.processMessage(user, request);
  }

  @Post(':id/undo')
  @JsonResponse(messageResponseSchema)
  undoMessage(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<MessageResponse> {
    return this.undoService.undoMessage(user, id);
  }
}
