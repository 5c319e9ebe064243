import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/cards/Card';
import { Divider } from '../../../components/layout/Divider';
import { Section } from '../../../components/layout/Section';
import { SectionNotice } from '../../../components/states/SectionNotice';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { Text } from '../../../components/text/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useGetWeatherQuery } from '../../../services/api/attendance-api';
import { radii, sizes, spacing } from '../../../themes/metrics';
import { WeatherDayColumn } from './WeatherDayColumn';

// The forecast's licence, CC BY 4.0, requires this link beside it.
const WEATHER_SOURCE_URL = 'https://open-meteo.com/';

interface WeatherSectionProps {
  seminarId: string;
  city: string;
}

export function WeatherSection({ seminarId, city }: WeatherSectionProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();
  const { currentData: days, error } = useGetWeatherQuery(seminarId);

  function renderContent() {
    if (isOffline || error || days?.length === 0) {
      return (
        <SectionNotice
          icon={CloudOff}
          message={t('seminar.weather.unavailable')}
        />
      );
    }
    if (!days) {
      return (
        <Skeleton>
          <SkeletonBlock height={138} radius={radii.card} />
        </Skeleton>
      );
    }
    return (
      <Card>
        <View style={styles.days}>
          {days.map(day => (
            <WeatherDayColumn key={day.date} day={day} />
          ))}
        </View>
        <Divider />
        <Touchable
          role="link"
          onPress={() => openUrl(WEATHER_SOURCE_URL)}
          style={styles.credit}
        >
          <Text variant="caption" color="success">
            {t('seminar.weather.credit')}
          </Text>
        </Touchable>
      </Card>
    );
  }

  return (
    <Section title={t('seminar.weather.title', { city })}>
      {renderContent()}
    </Section>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  credit: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
