import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/cards/Card';
import { Section } from '../../../components/layout/Section';
import { useToast } from '../../../components/states/Toast';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useServices } from '../../../platform/ServicesProvider';
import type { Schemas } from '../../../services/api/types';
import { formatOneLineAddress } from '../../../services/catalogue/seminar-texts';
import { sizes, spacing } from '../../../themes/metrics';
import { formatPrice } from '../../../utils/price-format';

export function HotelSection({ hotel }: { hotel: Schemas['HotelPublic'] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const { externalLinks } = useServices();
  const { name, phone, website, nightlyRateCents } = hotel;
  const address = formatOneLineAddress(hotel.address);
  const buttonProps = {
    variant: 'muted',
    isCompact: true,
    style: styles.button,
  } as const;

  async function navigateToHotel() {
    if (!(await externalLinks.navigateToAddress(address))) {
      showToast({ message: t('seminar.hotel.navigateFailed') });
    }
  }

  async function callHotel(phoneNumber: string) {
    if (!(await externalLinks.dialPhoneNumber(phoneNumber))) {
      showToast({ message: t('seminar.hotel.callFailed', { phone }) });
    }
  }

  return (
    <Section title={t('seminar.hotel.title')}>
      <Card isPadded>
        <Touchable role="link" onPress={navigateToHotel} style={styles.address}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="captionStrong" color="success">
            {address}
          </Text>
          {nightlyRateCents !== null && (
            <Text variant="caption" color="textSecondary">
              {t('seminar.hotel.nightlyRate', {
                price: formatPrice(nightlyRateCents, language),
              })}
            </Text>
          )}
        </Touchable>
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            icon={Navigation}
            label={t('seminar.hotel.navigate')}
            onPress={navigateToHotel}
          />
          {phone ? (
            <Button
              {...buttonProps}
              icon={Phone}
              label={t('seminar.hotel.call')}
              onPress={() => callHotel(phone)}
            />
          ) : null}
          {website ? (
            <Button
              {...buttonProps}
              icon={Globe}
              label={t('seminar.hotel.website')}
              onPress={() => openUrl(website)}
            />
          ) : null}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  address: { minHeight: sizes.touchTarget, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});
