import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pass, PassAccess, Resort } from '../../domain/resort';
import { useLocalization, type Localization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';

function formatDays({ days }: PassAccess, { t }: Localization): string {
  if (days === 'unlimited') return t('passes.unlimitedDays');
  return days === 'unknown' ? t('passes.unknownDays') : t('trip.dayCount', { count: days });
}

function formatBlackouts({ blackouts }: PassAccess, { t, formatDateRange }: Localization): string {
  if (blackouts === 'undated') return t('passes.undatedBlackouts');
  if (blackouts === 'unknown') return t('passes.unknownBlackouts');
  if (blackouts.length === 0) return t('passes.noBlackouts');
  return t('passes.blackouts', { dates: blackouts.map(formatDateRange).join(', ') });
}

function formatTerms(pass: Pass, access: PassAccess, localization: Localization): string {
  const { t, formatFullDate } = localization;
  return joinFacts([
    formatDays(access, localization),
    formatBlackouts(access, localization),
    ...access.conditions.map((condition) => t(`passes.conditions.${condition}`)),
    t('passes.season', { season: access.season }),
    pass.validTo !== null && t('passes.validTo', { date: formatFullDate(pass.validTo) }),
  ]);
}

export function PassesCard({ resort }: { resort: Resort }): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const passes = useAppState((state) => state.passes);
  const heldPassIds = useAppState((state) => state.user.heldPassIds);
  const entries = passes.flatMap((pass) => {
    const access = resort.passAccess.find(({ passId }) => passId === pass.id);
    return access ? [{ pass, access, isHeld: heldPassIds.includes(pass.id) }] : [];
  });
  if (entries.length === 0) return null;

  return (
    <Card title={t('passes.title')}>
      {sortBy(entries, ({ isHeld }) => !isHeld).map(({ pass, access, isHeld }) => (
        <View key={pass.id} accessible>
          <View style={commonStyles.wrappingRow}>
            <AppText variant="label" style={commonStyles.shrink}>
              {pass.name}
            </AppText>
            {isHeld && <Badge label={t('passes.held')} />}
          </View>
          <AppText variant="caption" tone="muted">
            {formatTerms(pass, access, localization)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
