import type OpenAI from 'openai';
import { z } from 'zod';
import {
  createModelServerClient,
  DEFAULT_MODEL,
  describeRequestFailure,
  type ModelServerOptions,
} from '../../common/model-server-client.js';
import { Interpreter, InterpreterError, type InterpreterContext } from '../interpreter.js';
import { operationSchema, type Operation } from '../operations.js';
import { IdAliases } from './id-aliases.js';
import { buildSystemPrompt, MAX_OUTPUT_TOKENS } from './prompt.js';

const outputSchema = z.object({ operations: z.array(operationSchema) });
const OUTPUT_JSON_SCHEMA = z.toJSONSchema(outputSchema, {
  override: ({ jsonSchema }) => {
    // vLLM rejects a pattern combined with length bounds, and llama.cpp expands each bound
    // into grammar rules. `outputSchema` still enforces them on the response.
    delete jsonSchema.maxLength;
    delete jsonSchema.maximum;
  },
});

const completionSchema = z.object({
  choices: z.array(
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) }),
  ),
});

function parseOperations(content: string, aliases: IdAliases): Operation[] {
  const resolveReference = (key: string, value: unknown): unknown =>
    typeof value === 'string' && (key === 'category' || key.endsWith('Id'))
      ? aliases.resolveAlias(value)
      : value;

  try {
    return outputSchema.parse(JSON.parse(content, resolveReference)).operations;
  } catch {
    throw new InterpreterError('the model output does not match the operations schema');
  }
}

/** Interprets a message with the operator's model server. The model never words a reply. */
export class LlmInterpreter extends Interpreter {
  private readonly client: OpenAI;

  constructor(private readonly options: ModelServerOptions) {
    super();
    this.client = createModelServerClient(options);
  }

  async interpretMessage(text: string, context: InterpreterContext): Promise<Operation[]> {
    const aliases = new IdAliases();
    const response = await this.requestCompletion(buildSystemPrompt(text, context, aliases), text);

    const choice = completionSchema.safeParse(response).data?.choices[0];
    if (!choice) {
      throw new InterpreterError('the model response holds no completion');
    }
    if (choice.finish_reason === 'length') {
      throw new InterpreterError('the model output was truncated');
    }
    return parseOperations(choice.message.content, aliases);
  }

  private async requestCompletion(systemPrompt: string, text: string): Promise<unknown> {
    // The client's own `timeout` ends at the response headers. A signal also covers the body.
    const signal = AbortSignal.timeout(this.options.timeoutMs);
    try {
      return await this.client.chat.completions.create(
        {
          model: this.options.model ?? DEFAULT_MODEL,
          temperature: 0,
          max_tokens: MAX_OUTPUT_TOKENS,
          messages: [
            { role: 'system', content: systemPrompt },
            { role: 'user', content: text },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'operations', schema: OUTPUT_JSON_SCHEMA },
          },
        },
        { signal },
      );
    } catch (error) {
      throw new InterpreterError(describeRequestFailure(error, signal));
    }
  }
}
