import { parseArgs } from 'node:util';
import { getDeviceDate } from '../../src/domain/dates';
import { DEFAULT_DATA_DIRECTORY, readTables } from './dataDirectory';
import { buildReport } from './reporting/buildReport';
import { runCommand } from './runCommand';

function printReport(): void {
  const { values: options } = parseArgs({
    options: { 'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY } },
  });
  const report = buildReport(readTables(options['data-directory']), getDeviceDate(Date.now()));

  console.log('Coverage, in resorts');
  console.table(report.coverage);
  console.log('Median age of the dated rows, in days');
  console.table(report.medianAgeDays);
  console.log('Age of the oldest row, in days');
  console.table(report.maxAgeDays);
  console.log(`Age of the exchange rates, in days: ${report.ratesAgeDays}`);
}

void runCommand(printReport);
