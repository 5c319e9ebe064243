import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import type { WeatherDay } from '../../../services/api/attendance-api';
import type { ColorName } from '../../../themes/colors';
import { spacing } from '../../../themes/metrics';
import { toBerlinDate, toBerlinTime } from '../../../utils/berlin-time';

const conditionIcons: Record<
  WeatherDay['condition'],
  { glyph: IconGlyph; color: ColorName }
> = {
  clear: { glyph: Sun, color: 'sunshine' },
  partlyCloudy: { glyph: CloudSun, color: 'sunshine' },
  cloudy: { glyph: Cloud, color: 'info' },
  fog: { glyph: CloudFog, color: 'textSecondary' },
  drizzle: { glyph: CloudDrizzle, color: 'info' },
  rain: { glyph: CloudRain, color: 'info' },
  snow: { glyph: CloudSnow, color: 'info' },
  thunderstorm: { glyph: CloudLightning, color: 'waitlist' },
  unknown: { glyph: Thermometer, color: 'textSecondary' },
};

export function WeatherDayColumn({ day }: { day: WeatherDay }) {
  const { t } = useTranslation();
  const date = toBerlinTime(day.date, useLanguage());
  // A newer server may send a condition that this release does not know.
  const condition = day.condition in conditionIcons ? day.condition : 'unknown';
  // `|| 0` turns -0 into 0.
  const min = Math.round(day.minC) || 0;
  const max = Math.round(day.maxC) || 0;

  return (
    <View
      accessible
      role="img"
      aria-label={t('seminar.weather.day', {
        day: date.format('dddd'),
        condition: t(`seminar.weather.conditions.${condition}`),
        min,
        max,
      })}
      style={styles.column}
    >
      <Text variant="caption" color="textSecondary">
        {day.date === toBerlinDate(Date.now())
          ? t('seminar.weather.today')
          : date.format('ddd')}
      </Text>
      <Icon {...conditionIcons[condition]} size={24} />
      <View style={styles.temperatures}>
        <Text variant="captionStrong">{`${max}°`}</Text>
        <Text variant="caption" color="textSecondary">{`${min}°`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: spacing.xs,
  },
  temperatures: { flexDirection: 'row', gap: spacing.xs },
});
