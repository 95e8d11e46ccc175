import type { ReactElement } from 'react';
import { convertMoney, type Money } from '../../domain/money';
import { getTotal } from '../../domain/scoring/rank';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { getVerdict } from '../../domain/scoring/verdict';
import { estimateTripCost, type CostContext } from '../../domain/tripCost';
import type { Factor, Weights } from '../../domain/weights';
import type { Localization } from '../../i18n/localization';
import { formatPassBadge, formatScore, formatWeatherSummary } from '../../i18n/resortText';
import { SnowByDay } from './SnowByDay';
import { TerrainBar } from '../../ui/TerrainBar';

export type CompareCell = {
  text: string;
  /** The cell with the highest value is marked as the best of its line. */
  sortValue: number | null;
  detail?: string;
  graphic?: ReactElement;
};

export type CompareLine = {
  id: string;
  title: string;
  /** The factor whose score bar the line shows. */
  factor?: Factor;
  /** `null` where the resort has no value. */
  getCell: (scored: ScoredResort) => CompareCell | null;
};

export type CompareContext = {
  localization: Localization;
  costContext: CostContext;
  /** `null` across regions, where scores are not comparable. */
  weights: Weights | null;
  /** The largest daily snowfall among the compared resorts. */
  maxSnowfallCm: number;
};

function listScoreLines({ localization: { t }, weights }: CompareContext): CompareLine[] {
  return [
    {
      id: 'score',
      title: t('map.score'),
      getCell(scored) {
        const total = weights && getTotal(scored.scores, weights);
        // A closed resort is not the winner, whatever its score.
        return total === null
          ? null
          : { text: formatScore(total), sortValue: scored.isInSeason ? total : total - 100 };
      },
    },
    {
      id: 'verdict',
      title: t('compare.verdict'),
      getCell(scored) {
        const verdict = getVerdict(scored);
        return verdict && { text: t(`verdict.${verdict}`), sortValue: null };
      },
    },
  ];
}

function listConditionLines({
  localization,
  costContext,
  maxSnowfallCm,
}: CompareContext): CompareLine[] {
  const { t, formatSnow } = localization;
  return [
    {
      id: 'freshSnow',
      title: t(costContext.trip ? 'compare.tripSnow' : 'compare.recentSnow'),
      factor: 'snow',
      getCell({ outlook, today }) {
        if (!outlook?.freshSnow) return null;
        const { totalCm } = outlook.freshSnow;
        const graphic = (
          <SnowByDay days={outlook.forecastDays} today={today} maxCm={maxSnowfallCm} />
        );
        return { text: formatSnow(totalCm), sortValue: Math.round(totalCm), graphic };
      },
    },
    {
      id: 'base',
      title: t('resort.base'),
      getCell({ outlook }) {
        const baseCm = outlook?.snow.baseCm ?? null;
        return baseCm === null ? null : { text: formatSnow(baseCm), sortValue: Math.round(baseCm) };
      },
    },
    {
      id: 'weather',
      title: t('factors.weather'),
      factor: 'weather',
      getCell: ({ outlook }) =>
        outlook?.weather
          ? {
              text: formatWeatherSummary(outlook.weather, localization),
              sortValue: outlook.weather.score,
            }
          : null,
    },
  ];
}

function listMountainLines({ localization }: CompareContext): CompareLine[] {
  const { t, formatLength, formatElevation, formatDistance } = localization;
  return [
    {
      id: 'pistes',
      title: t('compare.pistes'),
      getCell: ({ resort: { pistes } }) =>
        pistes && {
          text: formatLength(pistes.totalKm),
          sortValue: pistes.totalKm,
          graphic: <TerrainBar pistes={pistes} />,
        },
    },
    {
      id: 'summit',
      title: t('resort.topStation'),
      getCell: ({ resort }) => ({
        text: formatElevation(resort.summitElevM),
        sortValue: resort.summitElevM,
      }),
    },
    {
      id: 'vertical',
      title: t('resort.vertical'),
      getCell({ resort }) {
        const verticalM = resort.summitElevM - resort.baseElevM;
        return { text: formatElevation(verticalM), sortValue: verticalM };
      },
    },
    {
      id: 'distance',
      title: t('factors.distance'),
      factor: 'distance',
      getCell: ({ distanceKm }) =>
        distanceKm === null ? null : { text: formatDistance(distanceKm), sortValue: -distanceKm },
    },
  ];
}

function listCostLines({ localization, costContext }: CompareContext): CompareLine[] {
  const { t, formatMoney, formatEstimate } = localization;
  function createPriceCell(price: Money, format: (money: Money) => string): CompareCell {
    const converted = convertMoney(price, costContext.currency, costContext.rates);
    return { text: format(converted), sortValue: -converted.amount };
  }

  return [
    {
      id: 'pass',
      title: t('compare.pass'),
      getCell: ({ passCoverage, paidDayCount }) => ({
        text:
          passCoverage.map((coverage) => formatPassBadge(coverage, localization)).join('\n') ||
          t('compare.notCovered'),
        sortValue: -paidDayCount,
      }),
    },
    {
      id: 'ticket',
      title: t('compare.ticket'),
      factor: 'price',
      getCell({ resort, dailyTicket }) {
        const cell = createPriceCell(dailyTicket, formatMoney);
        const isTypical = resort.ticket.observedMonth === null && dailyTicket.amount > 0;
        return isTypical ? { ...cell, sortValue: null, detail: t('resort.typicalTicket') } : cell;
      },
    },
    {
      id: 'room',
      title: t('resort.room'),
      factor: 'lodging',
      getCell: ({ resort }) =>
        resort.lodging && {
          ...createPriceCell(resort.lodging.nightly, formatEstimate),
          detail: t(`resort.roomBasis.${resort.lodging.basis}`),
        },
    },
    {
      id: 'cost',
      title: t('compare.cost'),
      getCell(scored) {
        const { total, lodging } = estimateTripCost(scored, costContext);
        if (lodging !== null) return createPriceCell(total, formatEstimate);
        return { text: formatEstimate(total), sortValue: null, detail: t('resort.ticketsOnly') };
      },
    },
  ];
}

export function listCompareLines(context: CompareContext): CompareLine[] {
  return [
    ...listScoreLines(context),
    ...listConditionLines(context),
    ...listMountainLines(context),
    ...listCostLines(context),
  ];
}
