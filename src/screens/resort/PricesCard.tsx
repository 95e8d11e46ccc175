import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { estimateTripCost } from '../../domain/tripCost';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectCostContext } from '../../state/selectors/preferences';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';
import { PartyChip } from '../shared/PartyChip';
import { TripChip } from '../shared/TripChip';

type PriceRowProps = { title: string; detail: string; price: string; conversion?: string | null };

function PriceRow({ title, detail, price, conversion }: PriceRowProps): ReactElement {
  return (
    <View accessible style={[commonStyles.wrappingRow, styles.row]}>
      <View style={styles.description}>
        <AppText>{title}</AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      <View style={styles.amounts}>
        <AppText variant="strong">{price}</AppText>
        <AppText variant="caption" tone="muted">
          {conversion}
        </AppText>
      </View>
    </View>
  );
}

function TripCostRow({ scored }: { scored: ScoredResort }): ReactElement {
  const { t, formatEstimate } = useLocalization();
  const { tickets, lodging, total } = estimateTripCost(scored, useAppState(selectCostContext));
  const parts = lodging?.amount
    ? t('resort.tripCostParts', {
        tickets: formatEstimate(tickets),
        lodging: formatEstimate(lodging),
      })
    : t('resort.ticketsOnly');
  return (
    <PriceRow
      title={joinFacts([t('resort.tripCost'), t('trip.dayCount', { count: scored.skiDayCount })])}
      detail={parts}
      price={formatEstimate(total)}
    />
  );
}

export function PricesCard({ scored }: { scored: ScoredResort }): ReactElement {
  const { ticket, lodging } = scored.resort;
  const { t, formatMoney, formatEstimate, formatConversion, formatMonthAndYear } =
    useLocalization();

  return (
    <Card title={t('resort.prices')} titleAccessory={<Badge label={t('common.estimate')} />}>
      <PriceRow
        title={t('resort.dayTicket')}
        detail={
          ticket.observedMonth === null
            ? t('resort.typicalTicket')
            : t('resort.priceDate', { month: formatMonthAndYear(ticket.observedMonth) })
        }
        price={formatMoney(ticket.price)}
        conversion={formatConversion(ticket.price)}
      />
      {lodging && (
        <PriceRow
          title={t('resort.room')}
          detail={t(`resort.roomBasis.${lodging.basis}`)}
          price={formatEstimate(lodging.nightly)}
          conversion={formatConversion(lodging.nightly)}
        />
      )}
      <TripCostRow scored={scored} />
      <View style={commonStyles.wrappingRow}>
        <TripChip />
        <PartyChip />
      </View>
      <AppText variant="caption" tone="muted">
        {t('resort.confirmPrices')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  amounts: { alignItems: 'flex-end' },
});
