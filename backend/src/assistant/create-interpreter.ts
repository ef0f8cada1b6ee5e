import type { Environment } from '../config/environment.js';
import type { Interpreter } from './interpreter.js';
import { LlmInterpreter } from './llm/llm-interpreter.js';
import { RuleBasedInterpreter } from './rule-based/rule-based-interpreter.js';

export function createInterpreter(environment: Environment): Interpreter {
  if (!environment.LLM_BASE_URL) {
    return new RuleBasedInterpreter();
  }
  return new LlmInterpreter({
    baseUrl: environment.LLM_BASE_URL,
    model: environment.LLM_MODEL,
    apiKey: environment.LLM_API_KEY,
    timeoutMs: environment.LLM_TIMEOUT_MS,
  });
}
