import { describe, expect, it } from 'vitest';
import { environmentSchema, parseEnvironment } from '../../src/config/environment.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/deftera',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@deftera.test',
};

describe('parseEnvironment', () => {
  it.each([
    ['DATABASE_URL', undefined],
    ['SMTP_URL', 'https://localhost'],
    ['PORT', 'eighty'],
    ['LLM_BASE_URL', 'localhost:8080'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() =>
      parseEnvironment(environmentSchema, { ...REQUIRED_VARIABLES, [name]: value }),
    ).toThrow(name);
  });

  it('treats an empty variable as unset', () => {
    const environment = parseEnvironment(environmentSchema, {
      ...REQUIRED_VARIABLES,
      LLM_BASE_URL: '',
    });

    expect(environment.LLM_BASE_URL).toBeUndefined();
  });
});
