import { Interpreter, type InterpreterContext } from '../../src/assistant/interpreter.js';
import type { Operation } from '../../src/assistant/operations.js';
import type { MessageRequest, MessageResponse } from '../../src/messages/messages.dto.js';
import { sendMessage } from './messages.js';
import { createTestApplication, type TestApplication } from './test-application.js';
import type { TestUser } from './test-user.js';

/** Returns the operations that a test has set, so that the test does not depend on any wording. */
export class ScriptedInterpreter extends Interpreter {
  operations: Operation[] = [];
  lastContext?: InterpreterContext;

  interpretMessage(_text: string, context: InterpreterContext): Promise<Operation[]> {
    this.lastContext = context;
    return Promise.resolve(this.operations);
  }
}

export function createScriptedApplication(): Promise<TestApplication> {
  return createTestApplication({
    overrides: [{ provide: Interpreter, useValue: new ScriptedInterpreter() }],
  });
}

export function getInterpreter(user: TestUser): ScriptedInterpreter {
  return user.application.nest.get<Interpreter, ScriptedInterpreter>(Interpreter);
}

export function sendOperations(
  user: TestUser,
  operations: Operation[],
  fields: Partial<MessageRequest> = {},
): Promise<MessageResponse> {
  getInterpreter(user).operations = operations;
  return sendMessage(user, 'A message', fields);
}
