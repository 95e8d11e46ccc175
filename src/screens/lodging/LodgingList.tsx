import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListedLodging } from '../../domain/lodging';
import { buildBookingLink, type BookingLink } from '../../domain/outboundLinks';
import type { Resort } from '../../domain/resort';
import type { Base, Lodging } from '../../domain/surroundings';
import { useLocalization } from '../../i18n/localization';
import { useAppState, usePorts } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useIsMotionReduced } from '../../ui/motion';
import { space } from '../../ui/theme';
import { useOpenLink } from '../shared/useOpenLink';
import { LodgingRow } from './LodgingRow';

type LodgingListProps = {
  resort: Resort;
  base: Base;
  lodgings: readonly ListedLodging[];
  selectedNumber: number | null;
  emptyMessage: string;
  onShowAll: () => void;
};

export function LodgingList(props: LodgingListProps): ReactElement {
  const { resort, base, lodgings, selectedNumber, emptyMessage, onShowAll } = props;
  const { t } = useLocalization();
  const openLink = useOpenLink();
  const { bookingAffiliateId: affiliateId } = usePorts();
  const today = useAppState(selectToday);
  const trip = useAppState(selectTrip);
  const party = useAppState((state) => state.user.party);
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const rowOffsetsRef = useRef(new Map<number, number>());

  useEffect(() => {
    if (selectedNumber === null) return;
    scrollRef.current?.scrollTo({
      y: rowOffsetsRef.current.get(selectedNumber),
      animated: !isMotionReduced,
    });
  }, [selectedNumber, isMotionReduced]);

  function getLink(lodging: Lodging | null): BookingLink {
    return buildBookingLink({ resort, base, lodging }, { today, trip, party, affiliateId });
  }
  const searchLink = getLink(null);

  return (
    <>
      <AppText variant="footnote" tone="muted" style={styles.disclaimer}>
        {t('lodging.disclaimer')}
      </AppText>
      <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: bottom }}>
        <AppText variant="footnote" tone="muted" style={styles.affiliateNotice}>
          {t(searchLink.isAffiliate ? 'lodging.affiliateNotice' : 'lodging.noAffiliateNotice')}
        </AppText>
        {lodgings.map((listed) => (
          <View
            key={listed.number}
            onLayout={({ nativeEvent }) =>
              rowOffsetsRef.current.set(listed.number, nativeEvent.layout.y)
            }
          >
            <LodgingRow
              listed={listed}
              link={getLink(listed.lodging)}
              isSelected={listed.number === selectedNumber}
            />
          </View>
        ))}
        {lodgings.length === 0 && <EmptyState message={emptyMessage} />}
        <View style={styles.footer}>
          {lodgings.length < base.lodgings.length && (
            <Button
              variant="plain"
              label={t('lodging.showAll', { number: base.lodgings.length })}
              onPress={onShowAll}
            />
          )}
          <Button
            icon={Search}
            label={t('lodging.searchMore')}
            onPress={() => openLink(searchLink.url)}
          />
          <AppText variant="footnote" tone="muted">
            {searchLink.provider}
          </AppText>
          {searchLink.isAffiliate && <Badge label={t('lodging.affiliate')} />}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  affiliateNotice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { alignItems: 'center', gap: space.xs, padding: space.lg },
});
