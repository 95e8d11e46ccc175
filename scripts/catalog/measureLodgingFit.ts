// Prints the figures of docs/lodging-prices.md.
import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import { DEFAULT_DATA_DIRECTORY, readTables } from './dataDirectory';
import { buildRates } from './model/currencies';
import { FACTOR_PER_STAR, REFERENCE_STARS, TICKET_ELASTICITY } from './model/lodgingPrices';
import { getMedian } from './model/median';
import { createTicketModel } from './model/tickets';
import { joinResorts } from './tables/joinResorts';

/** The model is `log(price) = log(level) + slope * predictor`. */
type Sample = { predictor: number; price: number };
type TownPrice = { area_name: string; resort_id: string | null; price: number };

function fitSlope(samples: Sample[]): number {
  const meanPredictor = mean(samples.map(({ predictor }) => predictor));
  return (
    sumBy(samples, ({ predictor, price }) => (predictor - meanPredictor) * Math.log(price)) /
    sumBy(samples, ({ predictor }) => (predictor - meanPredictor) ** 2)
  );
}

function fitLevel(samples: Sample[], slope: number): number {
  return Math.exp(mean(samples.map(({ predictor, price }) => Math.log(price) - slope * predictor)));
}

function formatErrors(samples: Sample[], slope: number, level = fitLevel(samples, slope)): string {
  const errors = samples.map(
    ({ predictor, price }) => 100 * ((level * Math.exp(slope * predictor)) / price - 1),
  );
  const sizes = errors.map(Math.abs);
  const range = `${round(Math.min(...errors))}% to +${round(Math.max(...errors))}%`;
  return `median ${round(getMedian(sizes))}%, mean ${round(mean(sizes))}%, range ${range}`;
}

/** Without `level`, only the ratios between the samples are measured. */
function printFit(title: string, samples: Sample[], slope: number, level?: number): void {
  console.log(`${title} (${samples.length} samples)`);
  console.log(`  slope: fitted ${round(fitSlope(samples), 2)}, model ${round(slope, 2)}`);
  console.log(`  error of the model: ${formatErrors(samples, slope, level)}`);
  console.log(`  error of a flat price: ${formatErrors(samples, 0, level)}`);
}

const tables = readTables(DEFAULT_DATA_DIRECTORY);
const resorts = joinResorts(tables);
const ticketModel = createTicketModel(resorts, buildRates(tables.rates), tables.historicalRates);

/** One sample a town, so that Aspen's four mountains count once. */
function listTownSamples(rows: TownPrice[]): Sample[] {
  const rowsByTown = groupBy(
    rows.filter((row) => row.resort_id !== null),
    'area_name',
  );
  return Object.values(rowsByTown).map((townRows) => {
    const ratios = resorts
      .filter(({ resort }) => townRows.some((row) => row.resort_id === resort.id))
      .map((resortRows) => ticketModel.getPriceRatio(resortRows));
    return {
      predictor: Math.log(getMedian(ratios)),
      price: getMedian(townRows.map((row) => row.price)),
    };
  });
}

const usLevel = tables.lodgingPriceLevels.find((row) => row.country_code === 'US')?.price;
const usTownLevels = tables.lodgingPriceLevels.filter((row) => row.source === 'gsa');
const starSamples = tables.lodgingPriceSamples.flatMap(({ stars, price }) =>
  stars === null ? [] : { predictor: stars - REFERENCE_STARS, price },
);

printFit('US ski towns', listTownSamples(usTownLevels), TICKET_ELASTICITY, usLevel);
printFit('Trentino ski towns', listTownSamples(tables.lodgingPriceSamples), TICKET_ELASTICITY);
printFit('Trentino star classes', starSamples, Math.log(FACTOR_PER_STAR));
