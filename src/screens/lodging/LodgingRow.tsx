import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListedLodging } from '../../domain/lodging';
import type { BookingLink } from '../../domain/outboundLinks';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles, radius, space, TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useOpenLink } from '../shared/useOpenLink';

type LodgingRowProps = { listed: ListedLodging; link: BookingLink; isSelected: boolean };

export function LodgingRow({ listed, link, isSelected }: LodgingRowProps): ReactElement {
  const { name, type, stars, nightly, website } = listed.lodging;
  const styles = useStyles();
  const { color } = useTheme();
  const { t, formatEstimate, formatConversion, formatShortDistance } = useLocalization();
  const openLink = useOpenLink();

  return (
    <View
      testID="lodging-row"
      aria-current={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Touchable onPress={() => openLink(link.url)} style={styles.button}>
        <View style={styles.pin}>
          <AppText variant="label" style={styles.pinNumber}>
            {listed.number}
          </AppText>
        </View>
        <View style={commonStyles.fill}>
          <View style={commonStyles.wrappingRow}>
            <AppText testID="lodging-name" variant="strong" style={commonStyles.shrink}>
              {name}
            </AppText>
            {link.isAffiliate && <Badge label={t('lodging.affiliate')} />}
          </View>
          <AppText variant="caption" tone="muted">
            {joinFacts([
              t(`lodging.types.${type}`),
              stars !== null && t('lodging.starCount', { count: stars }),
              t('resort.perNight', { price: formatEstimate(nightly) }),
              formatConversion(nightly),
            ])}
          </AppText>
        </View>
        <View style={styles.distance}>
          <AppText testID="lodging-distance" variant="label">
            {formatShortDistance(listed.walkingDistanceM)}
          </AppText>
          <AppText variant="footnote" tone="muted">
            {t(listed.isWalkable ? 'lodging.walk' : 'lodging.away')}
          </AppText>
        </View>
        {website === null && (
          <View style={styles.icon}>
            <ExternalLink size={18} color={color.textMuted} />
          </View>
        )}
      </Touchable>
      {website !== null && (
        <IconButton
          icon={Globe}
          label={t('lodging.website', { name })}
          onPress={() => openLink(website)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: color.line,
    backgroundColor: color.card,
  },
  selected: { backgroundColor: color.accentSoft },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    marginRight: 10,
    borderRadius: radius.full,
    backgroundColor: color.pin,
  },
  pinNumber: { paddingHorizontal: space.xs, color: color.onPin },
  distance: { alignItems: 'flex-end', paddingLeft: space.xs },
  icon: { alignItems: 'center', width: TOUCH_TARGET_SIZE },
}));
