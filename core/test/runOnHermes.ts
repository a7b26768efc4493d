import { sharedCases } from './sharedCases';

declare function print(line: string): void;

const canonical = (value) => JSON.stringify(value, Object.keys(value).sort());

const failures = sharedCases.filter(({ title, expected, run }) => {
  const actual = canonical(run());
  const differs = actual !== canonical(expected);
  if (differs) print(`${title}\n  expected ${canonical(expected)}\n  got      ${actual}`);
  return differs;
});

print(`hermes: ${sharedCases.length - failures.length} passed, ${failures.length} failed`);
if (failures.length > 0) throw new Error('Shared cases failed on Hermes');
