import { describe, expect, it } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { getDistance } from 'geolib';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { createStormModel } from '../../dev/weather/stormModel';
import { bundledCatalog } from '../../src/catalog/bundledCatalog';
import { HOUR_MS } from '../../src/domain/dates';
import type { Resort } from '../../src/domain/resort';
import { getNames, getResort, listMainResorts, listResortsOnPass } from '../support/catalogData';
import { createFakePhone, INSTALL_TIME_MS } from '../support/fakePhone';
import { launchApp, launchAppAtUrl, restartApp } from './appHarness';
import {
  dragSlider,
  enterText,
  FACTOR_LABELS,
  getButton,
  getSlider,
  getSliderValues,
  getText,
  holdPass,
  isSwitchOn,
  layOutMap,
  pressButton,
  rankOnlyBy,
  runUntilIdle,
  submitPresetName,
  turnOnLocation,
} from './interactions';
import { getTopRow, listMountedRows, readAllRows } from './rankingRows';

const SOLDEN = getResort('solden');

function getTicketEuros({ ticket: { price } }: Resort) {
  return price.amount / bundledCatalog.rates.perEuro[price.currency]!;
}

describe('acceptance check 1: first launch', () => {
  it('lists the Alps with weights of 3/3/3/3/0', async () => {
    await launchApp();

    expect(getButton('European Alps')).toBeSelected();
    expect(getButton(/^Refresh/)).toHaveTextContent(`${listMainResorts('alps').length} resorts`, {
      exact: false,
    });
    expect(getNames(listMainResorts('alps'))).toContain(getTopRow().name);
    await pressButton('Weights: Balanced');
    expect(getSliderValues()).toEqual([3, 3, 3, 3, 0]);
  });

  it('has no favourites and no held passes', async () => {
    await launchApp();

    await pressButton('Favourites only');
    expect(screen.getByText('No favourites here. Tap a star to add one.')).toBeVisible();
    await pressButton('Passes only');
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(
      bundledCatalog.passes.length,
    );
  });
});

describe('acceptance check 2: live re-ranking', () => {
  it('lists the resorts by ascending ticket price while the slider is still held', async () => {
    const resorts = listMainResorts('alps');
    const eurosByName = new Map(resorts.map((resort) => [resort.name, getTicketEuros(resort)]));
    await launchApp();

    await rankOnlyBy('Price');

    const listedEuros = (await readAllRows()).map(({ name }) => eurosByName.get(name));
    expect(listedEuros).toEqual(sortBy(resorts.map(getTicketEuros)));
  });
});

describe('acceptance check 3: score consistency', () => {
  it('shows a total within 1 of the weighted mean of the five bars', async () => {
    const weights = { Snow: 5, Weather: 1, Price: 4, Lodging: 2, Distance: 3 };
    const phone = createFakePhone({ weatherModel: createStormModel() });
    phone.location.readPosition.mockResolvedValue({ kind: 'found', position: SOLDEN.center });
    await launchApp(phone);
    await turnOnLocation();
    await pressButton('Back');
    await pressButton(/^Weights/);
    for (const label of FACTOR_LABELS) await dragSlider(label, weights[label]);
    await pressButton('Done');

    await runUntilIdle(() => phone.emitUrl('wheretoski://resort/zermatt'));

    const weightedScores = FACTOR_LABELS.map(
      (label) =>
        weights[label] * Number(getText(screen.getByTestId(`factor-score-${label.toLowerCase()}`))),
    );
    const expectedTotal = sum(weightedScores) / sum(Object.values(weights));
    const total = Number(getText(screen.getByTestId('detail-total')));
    expect(Math.abs(total - expectedTotal)).toBeLessThanOrEqual(1);
  });
});

describe('acceptance check 4: passes filter', () => {
  it('lists exactly the resorts on the held pass, each with its badge', async () => {
    await launchApp();
    await holdPass('Epic Pass');

    await pressButton('Passes only');

    expect(screen.getAllByText(/^Epic/)).toHaveLength(listMountedRows().length);
    const rows = await readAllRows();
    expect(getNames(rows).sort()).toEqual(getNames(listResortsOnPass('alps', 'epic')).sort());
    expect(rows.filter(({ label }) => !label.includes(', Epic'))).toEqual([]);
  });
});

describe('acceptance check 5: empty passes filter', () => {
  it('explains the empty list and offers a button that clears the filter', async () => {
    await launchApp();
    await holdPass('Snow Card Tirol');
    await pressButton('Passes only');

    await pressButton('South America');
    expect(screen.getByText('No resorts on your passes in this region')).toBeVisible();
    expect(listMountedRows()).toEqual([]);

    await pressButton('Clear filter');
    expect(getNames(listMainResorts('south-america'))).toContain(getTopRow().name);
  });
});

describe('acceptance check 6: location refused', () => {
  it('turns the toggle off, says why and keeps the distance slider disabled', async () => {
    const phone = await launchApp();
    phone.location.readPosition.mockResolvedValue({ kind: 'denied' });

    await turnOnLocation();

    expect(isSwitchOn('Location')).toBe(false);
    expect(
      screen.getByText('Location permission denied — enable in system settings'),
    ).toBeVisible();
    await pressButton('Back');
    await pressButton(/^Weights/);
    expect(getSlider('Distance')).toBeDisabled();
    expect(screen.getByText('Turn on location to rank by distance')).toBeVisible();
  });
});

describe('acceptance check 7: distance ranking', () => {
  it.each([
    { regionCode: 'AT', distance: '0 km' },
    { regionCode: 'US', distance: '0 mi' },
  ])(
    'ranks the resort at the position first, $distance away, in region $regionCode',
    async ({ regionCode, distance }) => {
      const phone = createFakePhone({ locale: { languageTags: ['en'], regionCode } });
      phone.location.readPosition.mockResolvedValue({
        kind: 'found',
        position: SOLDEN.baseLifts[0],
      });
      await launchApp(phone);
      await turnOnLocation();
      await pressButton('Back');

      await rankOnlyBy('Distance');
      await pressButton('Done');

      expect(getTopRow().name).toBe(SOLDEN.name);
      expect(within(getButton(/^Number 1,/)).getByText(`Austria · ${distance} away`)).toBeVisible();
    },
  );
});

describe('acceptance check 8: offline cache', () => {
  it('ranks by the cached conditions under a banner with their time', async () => {
    const fetchTime = new Date(INSTALL_TIME_MS).toLocaleTimeString('en-IE', {
      hour: 'numeric',
      minute: '2-digit',
    });
    const phone = createFakePhone();
    phone.openMeteo.scriptResort(SOLDEN.summit, { days: { '2027-01-07': { snowfallCm: 38 } } });
    await launchApp(phone);
    await runUntilIdle(() => phone.setOnline(false));
    phone.clock.setNowMs(INSTALL_TIME_MS + 4 * HOUR_MS);

    await restartApp(phone);

    expect(screen.getByText(new RegExp(`^Showing conditions from .*${fetchTime}$`))).toBeVisible();
    await rankOnlyBy('Snow');
    expect(getTopRow().name).toBe(SOLDEN.name);
    expect(getTopRow().label).toMatch(/Snowed yesterday · 38\scm/);
  });
});

describe('acceptance check 9: forecast length', () => {
  it('shows 14 days, starting today', async () => {
    await launchApp();

    await pressButton(/^Number 1,/);

    const days = screen.getAllByRole('img', { name: /, snowfall .*, wind / });
    expect(days).toHaveLength(14);
    expect(days[0]).toHaveAccessibleName(/^Today:/);
  });

  it('sums the snowfall of the last 72 hours, and of no other hour', async () => {
    const phone = createFakePhone();
    // It is 09:00 on 8 January, and each hourly value covers the hour before its timestamp.
    phone.openMeteo.scriptResort(SOLDEN.summit, {
      days: {
        '2027-01-05': { snowfallCm: 40, precipitationHour: 9 },
        '2027-01-06': { snowfallCm: 1 },
        '2027-01-07': { snowfallCm: 2 },
        '2027-01-08': { snowfallCm: 4, precipitationHour: 9 },
        '2027-01-09': { snowfallCm: 80 },
      },
    });

    await launchAppAtUrl('wheretoski://resort/solden', phone);

    expect(screen.getByTestId('snowfall-72h')).toHaveTextContent('7 cm');
  });
});

describe('acceptance check 10: lodging order', () => {
  it('lists the places by walking distance, with matching pins and the disclaimer', async () => {
    const [firstLift] = (await bundledCatalog.loadSurroundings('zermatt')).bases;
    await launchAppAtUrl('wheretoski://resort/zermatt');

    await pressButton('Where to stay');
    await layOutMap();

    const names = screen.getAllByTestId('lodging-name').map(getText);
    const nearestFirst = sortBy(firstLift.lodgings, ({ position }) =>
      getDistance(firstLift.position, position),
    );
    expect(names).toEqual(getNames(nearestFirst.slice(0, 10)));
    const pinLabels = screen
      .getAllByLabelText(/^\d+\. /)
      .map(({ props }) => props.accessibilityLabel);
    expect(pinLabels.sort()).toEqual(names.map((name, index) => `${index + 1}. ${name}`).sort());
    expect(
      screen.getByText('Estimates only — confirm with the hotel before booking'),
    ).toBeVisible();
  });

  it('gives the walk as 1.3 times the straight line, rounded to 10 m', async () => {
    const [{ position, lodgings }] = (await bundledCatalog.loadSurroundings('zermatt')).bases;
    const nearestM = Math.min(
      ...lodgings.map((lodging) => getDistance(position, lodging.position)),
    );

    await launchAppAtUrl('wheretoski://resort/zermatt/lodging');

    const expectedWalkM = Math.round((nearestM * 1.3) / 10) * 10;
    expect(screen.getAllByTestId('lodging-distance')[0]).toHaveTextContent(`${expectedWalkM} m`);
  });
});

describe('acceptance check 11: preset lifecycle', () => {
  it('keeps a save, a rename and a deletion across restarts', async () => {
    const phone = await launchApp();

    await pressButton('Weights: Balanced');
    await dragSlider('Snow', 5);
    await pressButton('Save as new');
    await submitPresetName('Powder');
    await restartApp(phone);
    await pressButton('Weights: Powder');
    expect(getSliderValues()).toEqual([5, 3, 3, 3, 0]);

    await pressButton('Rename or delete preset');
    await pressButton('Rename');
    await submitPresetName('Deep days');
    await restartApp(phone);
    await pressButton('Weights: Deep days');
    expect(screen.queryByRole('button', { name: 'Powder' })).not.toBeOnTheScreen();

    await pressButton('Rename or delete preset');
    await pressButton('Delete');
    await restartApp(phone);
    await pressButton('Weights: Balanced');
    expect(screen.queryByRole('button', { name: 'Deep days' })).not.toBeOnTheScreen();
    expect(getSliderValues()).toEqual([3, 3, 3, 3, 0]);
  });

  it('cannot delete Balanced while it is the only preset', async () => {
    await launchApp();
    await pressButton('Weights: Balanced');

    await pressButton('Rename or delete preset');

    expect(getButton('Delete')).toBeDisabled();
    expect(screen.getByText('The last preset cannot be deleted.')).toBeVisible();
  });
});

describe('acceptance check 12: clear all data', () => {
  it('removes the favourites, notes and passes, and every preset but Balanced', async () => {
    const phone = await launchApp();
    const openSolden = () => runUntilIdle(() => phone.emitUrl('wheretoski://resort/solden'));
    await holdPass('Epic Pass');
    await pressButton('Weights: Balanced');
    await pressButton('Save');
    await submitPresetName('Powder');
    await pressButton('Done');
    await openSolden();
    await pressButton(`Favourite: ${SOLDEN.name}`);
    await enterText('Trip note', 'Book the ski school');
    await pressButton('Back');

    await pressButton('Settings');
    await pressButton('Clear all my data');
    await pressButton('Clear everything');

    expect(screen.getByText('Your data has been cleared')).toBeVisible();
    expect(within(getButton('Passes')).getByText('None')).toBeVisible();
    await restartApp(phone);
    await pressButton('Weights: Balanced');
    expect(screen.queryByRole('button', { name: 'Powder' })).not.toBeOnTheScreen();
    await pressButton('Done');
    await openSolden();
    expect(getButton(`Favourite: ${SOLDEN.name}`)).not.toBeSelected();
    expect(screen.getByLabelText('Trip note')).toHaveDisplayValue('');
  });
});
