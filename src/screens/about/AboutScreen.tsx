import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FootnoteLink } from '../shared/FootnoteLink';
import { Screen, ScreenScrollView } from '../shared/Screen';
import { CREDITS } from './credits';

const TOPICS = ['scores', 'snow', 'prices', 'privacy'] as const;

export function AboutScreen(): ReactElement {
  const { t, formatFullDate } = useLocalization();
  const ratesDate = useAppState((state) => state.rates.date);

  return (
    <Screen title={t('about.title')}>
      <ScreenScrollView>
        {TOPICS.map((topic) => (
          <Card key={topic} title={t(`about.${topic}Heading`)}>
            <AppText>{t(`about.${topic}`)}</AppText>
          </Card>
        ))}
        <Card title={t('about.creditsHeading')}>
          {CREDITS.map(({ subject, sources, url }) => (
            <View key={subject}>
              <AppText variant="label">
                {t(`about.credits.${subject}`, { date: formatFullDate(ratesDate) })}
              </AppText>
              {url === undefined ? (
                <AppText variant="footnote" tone="muted">
                  {sources}
                </AppText>
              ) : (
                <FootnoteLink label={sources} url={url} />
              )}
            </View>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
