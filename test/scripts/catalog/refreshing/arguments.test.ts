import { sendHtml, startServer } from './loopbackServer';
import { createDirectories, runCommand } from './refreshRunner';

test.each([
  [[], 'Usage:'],
  [['tickets'], 'Usage:'],
  [['lodging', '--region', 'japan'], 'Region ids: alps, '],
  [['rates', '--region', 'alps'], '--region does not apply to rates'],
])('catalog:refresh rejects the arguments %j', async (commandArguments, expectedMessage) => {
  const server = await startServer(sendHtml(500));
  const result = await runCommand(commandArguments, server, createDirectories());
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(server.requests).toEqual([]);
});
