import { format } from 'node:util';

const messages: string[] = [];

// A test that expects output replaces the method with `jest.spyOn(console, 'error')`.
beforeEach(() => {
  for (const level of ['error', 'warn'] as const) {
    console[level] = (...values: unknown[]) => {
      messages.push(`console.${level}: ${format(...values)}`);
    };
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
